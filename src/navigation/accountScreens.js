import { AccountChoiceScreen } from '../screens/AccountChoiceScreen';
import { AccountScreen } from '../screens/AccountScreen';
import { FirstSyncScreen } from '../screens/FirstSyncScreen';
import { GoalChoiceScreen } from '../screens/GoalChoiceScreen';
import { RecoveryKeyEntryScreen } from '../screens/RecoveryKeyEntryScreen';
import { RecoveryKeyScreen } from '../screens/RecoveryKeyScreen';
import { RestoreFileScreen } from '../screens/RestoreFileScreen';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SignInScreen } from '../screens/SignInScreen';

export const accountScreens = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
  { name: 'AccountChoice', component: AccountChoiceScreen },
  { name: 'FirstSync', component: FirstSyncScreen },
  { name: 'GoalChoice', component: GoalChoiceScreen },
  { name: 'Account', component: AccountScreen },
  { name: 'RecoveryKey', component: RecoveryKeyScreen },
  { name: 'RecoveryKeyEntry', component: RecoveryKeyEntryScreen },
  { name: 'RestoreFile', component: RestoreFileScreen },
];
