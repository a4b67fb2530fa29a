import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { selectContact } from 'react-native-select-contact';

// The iOS picker runs outside the app's process and needs no permission.
async function requestContactAccess() {
  if (Platform.OS === 'ios') {
    return true;
  }
  return (await request(PERMISSIONS.ANDROID.READ_CONTACTS)) === RESULTS.GRANTED;
}

async function pickContact() {
  if (!(await requestContactAccess())) {
    return { status: 'denied' };
  }

  const contact = await selectContact();
  if (contact === null) {
    return { status: 'cancelled' };
  }

  return {
    status: 'picked',
    // Android omits name for a contact without one; iOS joins empty name parts with a space.
    name: contact.name?.trim() ?? '',
    phones: contact.phones
      .filter(phone => phone.number)
      .map(phone => ({ label: phone.type ?? '', number: phone.number })),
  };
}

/** @returns {import('../types').ContactsService} */
export function createContactsService() {
  return { pickContact };
}
