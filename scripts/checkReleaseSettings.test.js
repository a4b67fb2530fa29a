import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXAMPLE_SETTINGS = readFileSync('.env.example', 'utf8');
const VALID_SETTINGS = {
  API_URL: 'https://api.layby.app',
  APP_STORE_ID: '6448311069',
  PLAY_STORE_ID: 'app.layby',
  FEEDBACK_EMAIL: 'feedback@layby.app',
};

function formatSettings(overrides) {
  return Object.entries({ ...VALID_SETTINGS, ...overrides })
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
}

function runCommand(command, args, options) {
  const { status, stderr } = spawnSync(command, args, { encoding: 'utf8', ...options });
  return {
    status,
    invalidNames: Array.from(stderr.matchAll(/^error: (\w+)/gm), match => match[1]),
  };
}

function checkSettings(platform, input) {
  return runCommand(process.execPath, ['scripts/checkReleaseSettings.js', platform], { input });
}

it.each(['ios', 'android'])('accepts usable settings for %s', platform => {
  expect(checkSettings(platform, formatSettings())).toEqual({ status: 0, invalidNames: [] });
});

it.each([
  ['ios', ['API_URL', 'APP_STORE_ID', 'FEEDBACK_EMAIL']],
  ['android', ['API_URL', 'FEEDBACK_EMAIL']],
])('names each placeholder of .env.example that %s uses', (platform, invalidNames) => {
  expect(checkSettings(platform, EXAMPLE_SETTINGS)).toEqual({ status: 1, invalidNames });
});

it.each([
  ['ios', 'APP_STORE_ID', ''],
  ['ios', 'APP_STORE_ID', 'id6448311069'],
  ['android', 'PLAY_STORE_ID', ''],
  ['android', 'FEEDBACK_EMAIL', 'feedback'],
  ['android', 'FEEDBACK_EMAIL', 'feedback@example.com'],
])('on %s rejects %s="%s"', (platform, name, value) => {
  expect(checkSettings(platform, formatSettings({ [name]: value }))).toEqual({
    status: 1,
    invalidNames: [name],
  });
});

describe('the Xcode build phase', () => {
  let projectDirectory;

  beforeEach(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'layby-release-'));
    mkdirSync(path.join(projectDirectory, 'ios'));
    symlinkSync(path.resolve('scripts'), path.join(projectDirectory, 'scripts'));
  });

  afterEach(() => rmSync(projectDirectory, { recursive: true }));

  function runBuildPhase(configuration, settings) {
    const project = readFileSync('ios/Layby.xcodeproj/project.pbxproj', 'utf8');
    const [, script] = project.match(/name = "Check release settings";[^}]*?shellScript = (".*");/);
    writeFileSync(path.join(projectDirectory, '.env.production'), settings);
    const env = {
      PATH: process.env.PATH,
      CONFIGURATION: configuration,
      SRCROOT: path.join(projectDirectory, 'ios'),
      PODFILE_DIR: path.resolve('ios'),
      REACT_NATIVE_PATH: path.resolve('node_modules/react-native'),
    };
    // /bin/sh is Bash on macOS.
    return runCommand('bash', ['--posix', '--norc', '-c', JSON.parse(script)], { env });
  }

  it('fails a release build with the placeholder APP_STORE_ID', () => {
    const settings = formatSettings({ APP_STORE_ID: '0000000000' });

    expect(runBuildPhase('Release', settings)).toEqual({
      status: 1,
      invalidNames: ['APP_STORE_ID'],
    });
  });

  it('passes a release build with usable settings', () => {
    expect(runBuildPhase('Release', formatSettings()).status).toBe(0);
  });

  it('passes a debug build with .env.example', () => {
    expect(runBuildPhase('Debug', EXAMPLE_SETTINGS).status).toBe(0);
  });
});
