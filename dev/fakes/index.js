import { createFakeAccessibility } from './accessibility';
import { createFakeContacts } from './contacts';
import { createFakeDatabase } from './database';
import { createFakeDisplay } from './display';
import { createFakeDocuments } from './documents';
import { FakeMapView } from './FakeMapView';
import { FakeTimePicker } from './FakeTimePicker';
import { createFakeHaptics } from './haptics';
import { createFakeKeychain } from './keychain';
import { createFakeLinks } from './links';
import { createFakeLocale } from './locale';
import { createFakeLocation } from './location';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakeReview } from './review';
import { createFakeSharing } from './sharing';

/**
 * Builds the services of one simulated phone.
 *
 * @param {object} [options] Any property other than `server` replaces the service of that name.
 * @param {import('./network').Server} [options.server] Without one, every request fails.
 */
export function createFakeServices({ server, ...overrides } = {}) {
  return {
    config: {
      apiUrl: 'https://api.layby.test',
      hasMapsKey: true,
      appVersion: '1.0.0',
      storeUrl: 'https://store.layby.test/layby',
      feedbackEmail: 'feedback@layby.test',
    },
    accessibility: createFakeAccessibility(),
    contacts: createFakeContacts(),
    database: createFakeDatabase(),
    display: createFakeDisplay(),
    documents: createFakeDocuments(),
    haptics: createFakeHaptics(),
    keychain: createFakeKeychain(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    location: createFakeLocation(),
    network: createFakeNetwork(server),
    notifications: createFakeNotifications(),
    review: createFakeReview(),
    sharing: createFakeSharing(),
    MapView: FakeMapView,
    TimePicker: FakeTimePicker,
    ...overrides,
  };
}
