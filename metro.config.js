const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// server/ is a separate package. Blocking it keeps Metro from crawling its node_modules.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const serverPathPattern = new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`);

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, serverPathPattern].flat() },
});
