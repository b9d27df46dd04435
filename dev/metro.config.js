const { dirname } = require('node:path');
const metroConfig = require('../scripts/metro');

module.exports = { ...metroConfig(module.path), watchFolders: [dirname(module.path)] };
