import { Linking, Platform } from 'react-native';

// iOS confirms a call first, and reports Cancel as a failure to open the URL.
async function isCancelledCall(url) {
  return Platform.OS === 'ios' && url.startsWith('tel:') && Linking.canOpenURL(url);
}

async function openUrl(url) {
  try {
    await Linking.openURL(url);
  } catch (error) {
    if (!(await isCancelledCall(url))) {
      throw error;
    }
  }
}

/** @returns {import('../types').LinksService} */
export function createLinksService() {
  return { openUrl, openSystemSettings: () => Linking.openSettings() };
}
