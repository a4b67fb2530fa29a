import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import { loadConfig } from './config';

jest.mock('react-native-config', () => ({ __esModule: true, default: {} }));

beforeEach(() => {
  Object.assign(Config, parseEnv(readFileSync('.env.example', 'utf8')));
});

afterEach(() => jest.restoreAllMocks());

it('targets the dev server without a map, given .env.example', () => {
  expect(loadConfig()).toMatchObject({ apiUrl: 'http://127.0.0.1:8080', hasMapsKey: false });
});

it('removes whitespace and trailing slashes from API_URL', () => {
  Config.API_URL = ' https://api.example.com/v1/ ';

  expect(loadConfig().apiUrl).toBe('https://api.example.com/v1');
});

it('rejects an API_URL without a scheme', () => {
  Config.API_URL = 'api.example.com';

  expect(loadConfig).toThrow('API_URL must be an http:// or https:// URL');
});

it.each(['API_URL', 'APP_STORE_ID', 'FEEDBACK_EMAIL'])('names %s when it is missing', name => {
  delete Config[name];

  expect(loadConfig).toThrow(`${name} is not set`);
});

it.each([
  ['ios', true],
  ['android', false],
])('with only an iOS key, hasMapsKey on %s is %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Config.GOOGLE_MAPS_IOS_API_KEY = 'ios-key';

  expect(loadConfig().hasMapsKey).toBe(expected);
});

it.each([
  ['ios', 'https://apps.apple.com/app/id123?action=write-review'],
  ['android', 'https://play.google.com/store/apps/details?id=app.layby'],
])('builds the store URL for %s', (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Config.APP_STORE_ID = '123';

  expect(loadConfig().storeUrl).toBe(expectedUrl);
});
