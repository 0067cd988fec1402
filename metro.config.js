const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { readAppVariables } = require('./scripts/app-environment');

const defaultConfig = getDefaultConfig(__dirname);

// server/ is a separate package. Blocking it keeps Metro from crawling its node_modules.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const serverPathPattern = new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these values, so a transform that was cached with other values is stale.
  cacheVersion: JSON.stringify([readAppVariables('development'), readAppVariables('production')]),
  resolver: { blockList: [defaultConfig.resolver.blockList, serverPathPattern].flat() },
});
