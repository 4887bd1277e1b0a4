const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('glb');

  // Metro shares one cache between checkouts and builds, but transformed files hold the absolute
  // paths of DOM components and the values of the EXPO_PUBLIC_ settings.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify([projectRoot, settings.sort()]);
  return config;
};
