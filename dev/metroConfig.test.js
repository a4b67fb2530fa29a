import { execFileSync } from 'node:child_process';
import path from 'node:path';

// Metro's modules load only in plain Node, outside React Native's Jest environment.
const PRINT_PATTERNS_SCRIPT = `
  const { blockList } = require('./metro.config').resolver;
  console.log(JSON.stringify([blockList].flat().map(pattern => pattern.source)));`;

const patterns = JSON.parse(execFileSync(process.execPath, ['-e', PRINT_PATTERNS_SCRIPT])).map(
  source => new RegExp(source),
);

const isBlocked = filePath => patterns.some(pattern => pattern.test(filePath));

// Metro's watcher tests both the relative and the absolute path of a directory.
it.each([
  'node_modules/.vite',
  'node_modules/.vite/deps_temp_1a2b3c4d',
  'node_modules/.vite-temp',
  'dev/preview/build',
  'server/.data/accounts',
  'test-results/.playwright-artifacts-0',
  'screenshots',
])('keeps Metro from watching %s', directory => {
  expect([directory, path.resolve(directory)].map(isBlocked)).toEqual([true, true]);
});

it.each([
  'index.js',
  'src/data/storage.js',
  'dev/phone/index.js',
  'node_modules/@tanstack/react-query/build/modern/index.js',
])('lets Metro resolve %s', filePath => {
  expect(isBlocked(path.resolve(filePath))).toBe(false);
});

it("keeps Metro's default exclusion", () => {
  expect(isBlocked(path.resolve('node_modules/uuid/__tests__/index.js'))).toBe(true);
});
