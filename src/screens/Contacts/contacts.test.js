import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes';
import { createContactRecord } from '../../../dev/sampleData/contactRecords';
import { LONGEST_TEXT } from '../../../dev/sampleData/longestText';
import { readStoredState } from '../../../dev/testing/readStoredState';
import { renderOnboardedApp } from '../../../dev/testing/renderApp';
import { pressButton, typeText } from '../../../dev/testing/userActions';
import { selectContacts } from '../../store/selectors';

async function renderEditor(services = createFakeServices()) {
  await renderOnboardedApp({ services });
  await pressButton('Trusted contacts');
  await pressButton('Add a contact');
  return services;
}

async function saveContact(name, number) {
  await typeText('Name', name);
  await typeText('Phone number', number);
  await pressButton('Save');
}

async function readContacts(services) {
  return selectContacts(await readStoredState(services));
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('stores a number typed in the phone’s region as E.164', async () => {
  const services = createFakeServices();
  services.locale.setRegion('DE');
  await renderEditor(services);

  await saveContact(' Jürgen ', '(030) 90 18 20');

  expect(await readContacts(services)).toMatchObject([{ name: 'Jürgen', phone: '+4930901820' }]);
});

it('stores a name at its length limit', async () => {
  const services = await renderEditor();

  await saveContact(LONGEST_TEXT.contactName, '2025550143');

  expect(await readContacts(services)).toMatchObject([{ name: LONGEST_TEXT.contactName }]);
});

it.each([
  ['Add a name to save this contact.', ' ', '2025550143'],
  ['Shorten this by one character to save it.', `${LONGEST_TEXT.contactName}🙂`, '2025550143'],
  ['That number looks too short. Include the area code.', 'Maya', '555-0143'],
])('shows "%s" and stores nothing', async (expectedHint, name, number) => {
  const services = await renderEditor();

  await saveContact(name, number);

  expect(screen.getByText(expectedHint)).toBeVisible();
  expect(await readContacts(services)).toEqual([]);
});

it('keeps the input when the save fails', async () => {
  const { database } = await renderEditor();
  database.setWriteFailing(true);

  await saveContact('Maya', '2025550143');

  expect(screen.getByText(/^That didn’t save/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
});

it('asks before leaving with unsaved input', async () => {
  await renderEditor();
  await typeText('Name', 'Maya');

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeVisible();
});

describe('the contact picker', () => {
  async function pickContact(result) {
    const { contacts } = await renderEditor();
    contacts.setPickResult(result);
    await pressButton(/Choose from contacts/);
  }

  it('fills in a contact’s only number', async () => {
    const phones = [{ label: 'mobile', number: '202-555-0178' }];

    await pickContact({ status: 'picked', name: 'Dad', phones });

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('202-555-0178');
  });

  it('says when the contact has no number', async () => {
    await pickContact({ status: 'picked', name: 'Dad', phones: [] });

    expect(screen.getByText(/^That contact has no phone number/)).toBeVisible();
  });

  it('offers system settings when access is denied', async () => {
    await pickContact({ status: 'denied' });

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  });
});

it('gives the number when a call cannot start', async () => {
  const { services } = await renderOnboardedApp({ records: [createContactRecord()] });
  services.links.setFailing(true);
  await pressButton('Trusted contacts');

  await pressButton('Call Maya');

  expect(screen.getByText(/couldn’t start a call\. The number is \(202\) 555-0143/)).toBeVisible();
});
