const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Blocking these directories makes an import of dev/ from the app a bundling error.
const excludedDirectories = ['dev', 'e2e', 'server', '.cache', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory) + path.sep;
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines JAEDA_API_URL, so a cached transform is valid for one address only.
  cacheVersion: process.env.JAEDA_API_URL ?? 'development',
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      excludedDirectories.map(createDirectoryPattern),
    ].flat(),
  },
});
