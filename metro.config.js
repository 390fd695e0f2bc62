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
  // Babel inlines these variables, so a cached transform is valid for one set of values only.
  cacheVersion: JSON.stringify([process.env.JAEDA_API_URL, process.env.JAEDA_GOOGLE_MAPS_API_KEY]),
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      excludedDirectories.map(createDirectoryPattern),
    ].flat(),
  },
});
