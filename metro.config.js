const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Without Watchman, Metro crashes when a directory disappears just as it starts to watch it.
// Vite, Playwright and the dev server create and remove directories under these.
const TRANSIENT_DIRECTORY_PATTERN =
  /(^|[\\/])(\.vite|\.vite-temp|\.data|test-results|screenshots|preview[\\/]build)([\\/]|$)/;

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, TRANSIENT_DIRECTORY_PATTERN].flat() },
});
