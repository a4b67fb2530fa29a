import { EditGoalsScreen, OnboardingGoalsScreen } from '../screens/GoalsScreen';
import { LocationRequestScreen } from '../screens/LocationRequestScreen';
import { EditSituationsScreen, OnboardingSituationsScreen } from '../screens/SituationsScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';

export const profileScreens = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'OnboardingSituations', component: OnboardingSituationsScreen },
  { name: 'OnboardingGoals', component: OnboardingGoalsScreen },
  { name: 'OnboardingLocation', component: LocationRequestScreen },
  { name: 'EditSituations', component: EditSituationsScreen },
  { name: 'EditGoals', component: EditGoalsScreen },
];
