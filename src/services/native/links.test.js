import { Linking } from 'react-native';

import { createLinksService } from './links';

const links = createLinksService();

beforeEach(() => jest.resetAllMocks());

it('passes url to the system unchanged', async () => {
  await links.openUrl('mailto:feedback@example.com?subject=Layby%20feedback');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'mailto:feedback@example.com?subject=Layby%20feedback',
  );
});

it.each(['mailto:feedback@example.com', 'tel:+12025550143'])(
  'rejects when no app handles %s',
  async url => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(false);

    await expect(links.openUrl(url)).rejects.toThrow('Unable to open URL');
  },
);

it('resolves when the iOS call confirmation is cancelled', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(true);

  await expect(links.openUrl('tel:+12025550143')).resolves.toBeUndefined();
});

it("opens the app's page in system settings", async () => {
  await links.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
