const { mkdirSync, readFileSync, statSync } = require('node:fs');
const { createRequire } = require('node:module');
const path = require('node:path');

const { PROJECT_ROOT, runCommand, runReactNative } = require('./project');

const MAX_BUNDLE_SIZE_BYTES = 4_000_000;
const DEV_DIRECTORY = path.join(PROJECT_ROOT, 'dev', path.sep);
const HERMESC_PATH_BY_HOST = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc' };

// The same compiler that React Native's Gradle plugin and Xcode script run.
function getHermescPath() {
  const reactNativeRequire = createRequire(require.resolve('react-native/package.json'));
  const packageDirectory = path.dirname(reactNativeRequire.resolve('hermes-compiler/package.json'));
  return path.join(packageDirectory, 'hermesc', HERMESC_PATH_BY_HOST[process.platform]);
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

function assertNoDevSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(source => source.startsWith(DEV_DIRECTORY));
  if (devSources.length > 0) {
    throw new Error(`The release bundle includes modules from dev/:\n${devSources.join('\n')}`);
  }
}

function assertBundleSize(bundlePath) {
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_SIZE_BYTES) {
    throw new Error(`${bundlePath} is ${size} bytes; the limit is ${MAX_BUNDLE_SIZE_BYTES}`);
  }
}

function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  mkdirSync(outputDirectory, { recursive: true });
  runReactNative([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevSources(sourceMapPath);
  assertBundleSize(bundlePath);
  runCommand(getHermescPath(), ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);

  return `release bundle is ${formatFileSize(bundlePath)} of JavaScript and ${formatFileSize(bytecodePath)} of Hermes bytecode`;
}

module.exports = { checkReleaseBundle };
