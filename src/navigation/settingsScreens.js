import { ContactEditorScreen } from '../screens/ContactEditorScreen';
import { ContactsScreen } from '../screens/ContactsScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';

export const settingsScreens = [
  { name: 'Contacts', component: ContactsScreen },
  { name: 'ContactEditor', component: ContactEditorScreen },
  { name: 'Disclaimer', component: DisclaimerScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Credits', component: CreditsScreen },
];
