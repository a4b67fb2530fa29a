import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// A keychain service holds one password, so each secret has a service of its own.
function getServiceName(secretName) {
  return `app.layby.${secretName}`;
}

async function getSecret(name) {
  const credentials = await getGenericPassword({ service: getServiceName(name) });
  return credentials ? credentials.password : null;
}

async function setSecret(name, value) {
  const result = await setGenericPassword(name, value, {
    service: getServiceName(name),
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store secret "${name}"`);
  }
}

async function deleteSecret(name) {
  await resetGenericPassword({ service: getServiceName(name) });
}

/** @returns {import('../types').KeychainService} */
export function createKeychainService() {
  return { getSecret, setSecret, deleteSecret };
}
