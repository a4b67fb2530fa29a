import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { createSharingService } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { name: 'my export.json', mimeType: 'application/json', content: '{}' };

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

it('shares text without failing on cancel', async () => {
  await createSharingService().shareText('Three steps completed');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Three steps completed',
    failOnCancel: false,
  });
});

it('shares a file from the cache directory without failing on cancel', async () => {
  await createSharingService().shareFile(FILE);

  expect(writeFile).toHaveBeenCalledWith('/caches/shared/my export.json', '{}', 'utf8');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/shared/my%20export.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

it('opens no share sheet when the write fails', async () => {
  writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(createSharingService().shareFile(FILE)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});

it("deletes an earlier launch's files once, before the first write", async () => {
  exists.mockResolvedValue(true);

  await createSharingService().shareFile(FILE);

  expect(unlink.mock.calls).toEqual([['/caches/shared']]);
  expect(unlink.mock.invocationCallOrder[0]).toBeLessThan(writeFile.mock.invocationCallOrder[0]);
});

it("shares a file when an earlier launch's files cannot be deleted", async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  exists.mockResolvedValue(true);
  unlink.mockRejectedValue(new Error('EBUSY'));

  await createSharingService().shareFile(FILE);

  expect(Share.open).toHaveBeenCalled();
});
