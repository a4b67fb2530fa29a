import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createKeychainService } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = createKeychainService();

beforeEach(() => jest.resetAllMocks());

it('stores a secret under its own service, on this device only', async () => {
  setGenericPassword.mockResolvedValue({ service: 'app.layby.token' });

  await keychain.setSecret('token', 'value');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'value', {
    service: 'app.layby.token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setSecret('token', 'value')).rejects.toThrow('secret "token"');
});

it('reads a secret from its own service', async () => {
  getGenericPassword.mockResolvedValue({ username: 'token', password: 'value' });

  await expect(keychain.getSecret('token')).resolves.toBe('value');
  expect(getGenericPassword).toHaveBeenCalledWith({ service: 'app.layby.token' });
});

it('resolves null for an absent secret', async () => {
  getGenericPassword.mockResolvedValue(false);

  await expect(keychain.getSecret('token')).resolves.toBeNull();
});

it('rejects a failed read instead of reporting an absent secret', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(keychain.getSecret('token')).rejects.toThrow('not allowed');
});

it("deletes only the named secret's service", async () => {
  await keychain.deleteSecret('token');

  expect(resetGenericPassword.mock.calls).toEqual([[{ service: 'app.layby.token' }]]);
});
