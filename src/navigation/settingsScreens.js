import { ContactEditorScreen } from '../screens/ContactEditorScreen';
import { ContactsScreen } from '../screens/ContactsScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { PassengerMessageScreen } from '../screens/PassengerMessageScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SituationProgressScreen } from '../screens/SituationProgressScreen';
import { StepProgressScreen } from '../screens/StepProgressScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { UnrecordedDriveScreen } from '../screens/UnrecordedDriveScreen';

export const settingsScreens = [
  { name: 'SituationProgress', component: SituationProgressScreen },
  { name: 'StepProgress', component: StepProgressScreen },
  { name: 'UnrecordedDrive', component: UnrecordedDriveScreen },
  { name: 'Summary', component: SummaryScreen },
  { name: 'PassengerMessage', component: PassengerMessageScreen },
  { name: 'Contacts', component: ContactsScreen },
  { name: 'ContactEditor', component: ContactEditorScreen },
  { name: 'Disclaimer', component: DisclaimerScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Credits', component: CreditsScreen },
];
