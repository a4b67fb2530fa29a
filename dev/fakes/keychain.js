import { createFailureSwitch } from './failureSwitch';

/**
 * @param {object} [options]
 * @param {Map<string, string>} [options.secrets] The secrets to start from.
 * @param {(secrets: Map<string, string>) => Promise<void>} [options.saveSecrets] Called after each change.
 */
export function createFakeKeychain({ secrets = new Map(), saveSecrets } = {}) {
  const { setFailing, throwIfFailing } = createFailureSwitch('the keychain');

  return {
    async getSecret(name) {
      throwIfFailing();
      return secrets.get(name) ?? null;
    },
    async setSecret(name, value) {
      throwIfFailing();
      secrets.set(name, value);
      await saveSecrets?.(secrets);
    },
    async deleteSecret(name) {
      throwIfFailing();
      secrets.delete(name);
      await saveSecrets?.(secrets);
    },

    secrets,
    setFailing,
  };
}
