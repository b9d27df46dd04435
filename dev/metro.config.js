const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
module.exports = { ...config, watchFolders: [dirname(module.path)] };
