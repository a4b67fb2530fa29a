import { createContactRecord } from '../../dev/sampleData/contactRecords';
import { LONGEST_TEXT } from '../../dev/sampleData/longestText';
import { SITUATIONS } from '../../src/domain/situations';
import { MORNING, pressButtons } from '../practice/actions';
import { fillContact, openSettings, pickTime } from '../settings/actions';

const quietHours = { quietStart: '21:30', quietEnd: '07:00' };
const reminderOptions = {
  profile: { remindersOn: true },
  configureServices: ({ notifications }) => notifications.setPermissionStatus('granted'),
};
const contactOptions = {
  records: [createContactRecord(), createContactRecord({ name: 'Dad', phone: '+12025550178' })],
};

/** Returns a reachState that opens Settings and presses each named button. */
function reachThroughSettings(...buttonNames) {
  return async ({ page }) => {
    await openSettings(page);
    await pressButtons(page, ...buttonNames);
  };
}

function reachThroughContacts(...buttonNames) {
  return ({ page }) => pressButtons(page, 'Trusted contacts', ...buttonNames);
}

export const screenStates = [
  { name: 'default', reachState: reachThroughSettings() },
  {
    name: 'quiet-hours-hint',
    options: reminderOptions,
    async reachState({ page }) {
      await openSettings(page);
      await pickTime(page, 'From', '21:30');
      await pressButtons(page, 'Save');
    },
  },
  { name: 'quiet-hours-picker', reachState: reachThroughSettings(/^From,/) },
  {
    name: 'denied-and-longest',
    options: {
      profile: {
        situations: SITUATIONS,
        goals: [LONGEST_TEXT.goal],
        remindersOn: true,
        reminderDays: [0, 1, 2, 3, 4, 6],
        reminderTime: '22:45',
        quietHours,
      },
      configureServices: ({ location, notifications }) => {
        location.setPermissionStatus('approximate');
        notifications.setPermissionStatus('blocked');
      },
    },
    reachState: reachThroughSettings(),
  },
  {
    name: 'scheduling-failed',
    options: {
      profile: { remindersOn: true },
      configureServices: ({ notifications }) => {
        notifications.setPermissionStatus('granted');
        notifications.setFailing(true);
      },
    },
    reachState: reachThroughSettings(),
  },
  { name: 'schedule', options: reminderOptions, reachState: reachThroughSettings('Days and time') },
  {
    name: 'schedule-hints',
    options: {
      ...reminderOptions,
      profile: { remindersOn: true, reminderDays: [], reminderTime: '22:45', quietHours },
    },
    reachState: reachThroughSettings(/^Days and time/, /^Time,/),
  },
  {
    name: 'disclaimer',
    options: { time: MORNING },
    reachState: reachThroughSettings('Disclaimer'),
  },
  { name: 'privacy', reachState: reachThroughSettings('Privacy') },
  { name: 'credits', reachState: reachThroughSettings('Map credits') },
  { name: 'contacts', options: contactOptions, reachState: reachThroughContacts() },
  { name: 'contacts-empty', options: { time: MORNING }, reachState: reachThroughContacts() },
  {
    name: 'contacts-longest-call-failed',
    options: {
      records: [
        createContactRecord({ name: LONGEST_TEXT.contactName, phone: '+4915123456789' }),
        createContactRecord({ name: '🏡 Home' }),
      ],
      configureServices: ({ links }) => links.setFailing(true),
    },
    reachState: reachThroughContacts(/^Call Zoë/),
  },
  { name: 'contact-new', reachState: reachThroughContacts('Add a contact') },
  {
    name: 'contact-numbers',
    reachState: reachThroughContacts('Add a contact', /Choose from contacts/),
  },
  {
    name: 'contact-denied-and-hints',
    options: { configureServices: ({ contacts }) => contacts.setPickResult({ status: 'denied' }) },
    async reachState({ page }) {
      await pressButtons(page, 'Trusted contacts', 'Add a contact', /Choose from contacts/);
      await fillContact(page, '', '020 7946 0958');
      await pressButtons(page, 'Save');
    },
  },
  {
    name: 'contact-deletion',
    options: contactOptions,
    reachState: reachThroughContacts('Edit Dad', 'Delete contact'),
  },
];
