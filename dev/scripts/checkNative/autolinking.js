const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const { listLibraries, runReactNative } = require('./project');

function hasNativeCode({ directory }) {
  return (
    existsSync(path.join(directory, 'android')) ||
    readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
  );
}

// The CLI omits a library whose configuration it cannot use, and still exits with status 0.
function checkAutolinking(platform) {
  const { dependencies } = JSON.parse(runReactNative(['config', `--platform=${platform}`]));
  const libraryNames = listLibraries()
    .filter(hasNativeCode)
    .map(({ manifest }) => manifest.name);

  const unlinkedNames = libraryNames.filter(name => !dependencies[name]?.platforms[platform]);
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
  }
  return `autolinking finds all ${libraryNames.length} native libraries`;
}

module.exports = { checkAutolinking };
