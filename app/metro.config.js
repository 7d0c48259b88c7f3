const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readSettings } = require('./readSettings');

const root = join(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [join(root, 'node_modules'), join(root, 'contract')],
  // Settings are inlined, so changing one must empty the cache.
  cacheVersion: JSON.stringify(readSettings()),
});
