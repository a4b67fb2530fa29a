// Runs every step of a phone build that needs neither Xcode nor the Android SDK.
const { rmSync } = require('node:fs');
const path = require('node:path');

const { checkAutolinking } = require('./checkNative/autolinking');
const { checkReleaseBundle } = require('./checkNative/bundle');
const { checkCodegen } = require('./checkNative/codegen');
const { PROJECT_ROOT } = require('./checkNative/project');
const { checkIosVersion } = require('./checkNative/version');

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native');

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

try {
  console.log(`ios: ${checkIosVersion()}`);
  for (const platform of ['ios', 'android']) {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
    console.log(`${platform}: ${checkAutolinking(platform)}`);
    console.log(`${platform}: ${checkCodegen(platform, path.join(outputDirectory, 'codegen'))}`);
    console.log(`${platform}: ${checkReleaseBundle(platform, outputDirectory)}`);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
