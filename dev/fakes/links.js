import { createFailureSwitch } from './failureSwitch';

export function createFakeLinks() {
  const { setFailing, throwIfFailing } = createFailureSwitch('openUrl');
  const openedUrls = [];

  return {
    async openUrl(url) {
      throwIfFailing();
      openedUrls.push(url);
    },
    async openSystemSettings() {
      openedUrls.push('app-settings:');
    },

    openedUrls,
    setFailing,
  };
}
