const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('glb');
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
