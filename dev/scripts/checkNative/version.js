const { readFileSync } = require('node:fs');
const path = require('node:path');

const { version } = require('../../../app.json');
const { PROJECT_ROOT } = require('./project');

const XCODE_PROJECT_PATH = path.join(PROJECT_ROOT, 'ios/Layby.xcodeproj/project.pbxproj');

// The app and Gradle read version from app.json; the Xcode project holds a copy.
function checkIosVersion() {
  const matches = readFileSync(XCODE_PROJECT_PATH, 'utf8').matchAll(/MARKETING_VERSION = (.+);/g);
  const iosVersions = [...new Set(Array.from(matches, match => match[1]))].join(', ');
  if (iosVersions !== version) {
    throw new Error(`MARKETING_VERSION is "${iosVersions}", but app.json has version "${version}"`);
  }
  return `MARKETING_VERSION matches app.json (${version})`;
}

module.exports = { checkIosVersion };
