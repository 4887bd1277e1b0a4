const path = require('node:path');

const config = require('../scripts/support/createMetroConfig')(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
