import { createFailureSwitch } from './failureSwitch';

export function createFakeContacts() {
  const { setFailing, throwIfFailing } = createFailureSwitch('pickContact');
  let pickResult = { status: 'cancelled' };

  return {
    async pickContact() {
      throwIfFailing();
      return pickResult;
    },

    setFailing,
    setPickResult(result) {
      pickResult = result;
    },
  };
}
