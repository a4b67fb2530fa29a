import { readFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';

import { createDocumentsService } from './documents';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readFile: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: 'public.item' },
}));

const { pickDocument } = createDocumentsService();

beforeEach(() => jest.resetAllMocks());

it('reports the size without reading the file', async () => {
  pick.mockResolvedValue([{ uri: 'file:///tmp/export.json', size: 2048 }]);

  const { sizeBytes } = await pickDocument();

  expect(sizeBytes).toBe(2048);
  expect(readFile).not.toHaveBeenCalled();
});

it.each([
  ['file:///tmp/layby%20export%202.json', 'file:///tmp/layby export 2.json'],
  ['content://downloads/document/msf%3A12', 'content://downloads/document/msf%3A12'],
])('reads %s as %s', async (uri, expectedPath) => {
  pick.mockResolvedValue([{ uri, size: null }]);
  readFile.mockResolvedValue('{}');

  const { readText } = await pickDocument();

  await expect(readText()).resolves.toBe('{}');
  expect(readFile).toHaveBeenCalledWith(expectedPath, 'utf8');
});

it('resolves null when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(pickDocument()).resolves.toBeNull();
});

it('rejects when the picker fails', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickDocument()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
