import { createAccessibilityService } from './accessibility';
import { loadConfig } from './config';
import { createContactsService } from './contacts';
import { createDatabaseService } from './database';
import { createDisplayService } from './display';
import { createDocumentsService } from './documents';
import { createHapticsService } from './haptics';
import { createKeychainService } from './keychain';
import { createLinksService } from './links';
import { createLocaleService } from './locale';
import { createLocationService } from './location';
import { MapView } from './MapView';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { createReviewService } from './review';
import { createSharingService } from './sharing';
import { TimePicker } from './TimePicker';

/** @returns {import('../types').Services} */
export function createNativeServices() {
  return {
    config: loadConfig(),
    database: createDatabaseService(),
    keychain: createKeychainService(),
    location: createLocationService(),
    notifications: createNotificationService(),
    haptics: createHapticsService(),
    contacts: createContactsService(),
    sharing: createSharingService(),
    documents: createDocumentsService(),
    links: createLinksService(),
    review: createReviewService(),
    display: createDisplayService(),
    accessibility: createAccessibilityService(),
    locale: createLocaleService(),
    network: createNetworkService(),
    MapView,
    TimePicker,
  };
}
