module.exports = require('./scripts/metro')(module.path);
