import { createInstance } from 'i18next';
import britishRoadTerms from './en-GB/roadTerms.json';
import account from './en/account.json';
import common from './en/common.json';
import contacts from './en/contacts.json';
import drive from './en/drive.json';
import home from './en/home.json';
import onboarding from './en/onboarding.json';
import practice from './en/practice.json';
import progress from './en/progress.json';
import roadTerms from './en/roadTerms.json';
import routes from './en/routes.json';
import settings from './en/settings.json';
import steps from './en/steps.json';
import tips from './en/tips.json';

const BRITISH_REGIONS = ['GB', 'IE', 'IM', 'JE', 'GG', 'GI', 'MT', 'CY', 'AU', 'NZ'];

const resources = {
  en: {
    account,
    common,
    contacts,
    drive,
    home,
    onboarding,
    practice,
    progress,
    roadTerms,
    routes,
    settings,
    steps,
    tips,
  },
  'en-GB': { roadTerms: britishRoadTerms },
};

/** Returns an initialised i18next instance with the road words of region. */
export function createI18n(region) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: BRITISH_REGIONS.includes(region) ? 'en-GB' : 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
