// Gradle and Xcode run this before a release build, with the settings on standard input:
//   node scripts/checkReleaseSettings.js android|ios < .env.production
const { readFileSync } = require('node:fs');
const { parseEnv } = require('node:util');

const STDIN_FILE_DESCRIPTOR = 0;

// RFC 2606 reserves these domains, so they receive no mail.
const RESERVED_DOMAIN_PATTERN = /[@.](example(\.(com|net|org))?|invalid|localhost|test)$/i;

const RULES = [
  {
    name: 'API_URL',
    requirement: 'an https:// URL',
    isValid: value => /^https:\/\/[^/]/.test(value),
  },
  {
    name: 'APP_STORE_ID',
    platform: 'ios',
    requirement: 'the numeric Apple ID from App Store Connect',
    isValid: value => /^[1-9]\d*$/.test(value),
  },
  {
    name: 'PLAY_STORE_ID',
    platform: 'android',
    requirement: 'the application ID on Google Play',
    isValid: value => /^[a-z]\w*(\.[a-z]\w*)+$/i.test(value),
  },
  {
    name: 'FEEDBACK_EMAIL',
    requirement: 'an e-mail address at a real domain',
    isValid: value =>
      /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(value) && !RESERVED_DOMAIN_PATTERN.test(value),
  },
];

const platform = process.argv[2];
const settings = parseEnv(readFileSync(STDIN_FILE_DESCRIPTOR, 'utf8'));

for (const { name, requirement, isValid } of RULES.filter(
  rule => (rule.platform ?? platform) === platform,
)) {
  const value = settings[name] ?? '';
  if (!isValid(value)) {
    // Xcode lists a line with this prefix among the build's errors.
    console.error(`error: ${name} in .env.production must be ${requirement}, received "${value}"`);
    process.exitCode = 1;
  }
}
