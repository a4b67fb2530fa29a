import { Platform } from 'react-native';
import Config from 'react-native-config';

import { version as appVersion } from '../../../app.json';

function getSetting(name) {
  return Config[name]?.trim() ?? '';
}

function getRequiredSetting(name) {
  const value = getSetting(name);
  if (value === '') {
    throw new Error(`${name} is not set. Copy .env.example to .env and rebuild the app.`);
  }
  return value;
}

function getApiUrl() {
  const apiUrl = getRequiredSetting('API_URL');
  if (!/^https?:\/\/[^/]/.test(apiUrl)) {
    throw new Error(`API_URL must be an http:// or https:// URL, received "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}

/** @returns {import('../types').Config} */
export function loadConfig() {
  const isIos = Platform.OS === 'ios';
  const mapsKey = getSetting(isIos ? 'GOOGLE_MAPS_IOS_API_KEY' : 'GOOGLE_MAPS_ANDROID_API_KEY');

  return {
    apiUrl: getApiUrl(),
    hasMapsKey: mapsKey !== '',
    appVersion,
    storeUrl: isIos
      ? `https://apps.apple.com/app/id${getRequiredSetting('APP_STORE_ID')}?action=write-review`
      : `https://play.google.com/store/apps/details?id=${getRequiredSetting('PLAY_STORE_ID')}`,
    feedbackEmail: getRequiredSetting('FEEDBACK_EMAIL'),
  };
}
