import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { selectContact } from 'react-native-select-contact';

import { createContactsService } from './contacts';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-select-contact', () => ({ selectContact: jest.fn() }));

const { pickContact } = createContactsService();

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  selectContact.mockResolvedValue(null);
});

it('returns the name and every number of the picked contact', async () => {
  selectContact.mockResolvedValue({
    name: 'Sam ',
    phones: [{ type: 'mobile', number: '(202) 555-0143' }, { number: '202 555 0199' }],
    emails: [{ address: 'sam@example.com' }],
  });

  await expect(pickContact()).resolves.toEqual({
    status: 'picked',
    name: 'Sam',
    phones: [
      { label: 'mobile', number: '(202) 555-0143' },
      { label: '', number: '202 555 0199' },
    ],
  });
});

it('returns empty fields for a contact without a name or a number', async () => {
  selectContact.mockResolvedValue({ phones: [{ type: 'Home', number: null }] });

  await expect(pickContact()).resolves.toEqual({ status: 'picked', name: '', phones: [] });
});

it('reports a cancelled picker', async () => {
  await expect(pickContact()).resolves.toEqual({ status: 'cancelled' });
});

it('rejects when the picker fails', async () => {
  selectContact.mockRejectedValue(new Error('No data found for contact'));

  await expect(pickContact()).rejects.toThrow('No data found');
});

it('requests no permission on iOS', async () => {
  await pickContact();

  expect(request).not.toHaveBeenCalled();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('opens the picker once READ_CONTACTS is granted', async () => {
    request.mockResolvedValue('granted');

    await pickContact();

    expect(request).toHaveBeenCalledWith('android.permission.READ_CONTACTS');
    expect(selectContact).toHaveBeenCalled();
  });

  it.each(['denied', 'blocked'])('opens no picker when the permission is %s', async status => {
    request.mockResolvedValue(status);

    await expect(pickContact()).resolves.toEqual({ status: 'denied' });
    expect(selectContact).not.toHaveBeenCalled();
  });
});
