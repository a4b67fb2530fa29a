import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { selectDeviceState } from '../store/selectors';
import { accountScreens } from './accountScreens';
import { practiceScreens } from './practiceScreens';
import { profileScreens } from './profileScreens';
import { routeScreens } from './routeScreens';
import { settingsScreens } from './settingsScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const STACK_SCREENS = [
  { name: 'Tabs', component: TabNavigator },
  ...profileScreens,
  ...practiceScreens,
  ...routeScreens,
  ...settingsScreens,
  ...accountScreens,
];

export function RootNavigator() {
  const isOnboarded = useSelector(state => selectDeviceState(state).isOnboarded);

  return (
    <Stack.Navigator
      initialRouteName={isOnboarded ? 'Tabs' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      {STACK_SCREENS.map(screen => (
        <Stack.Screen key={screen.name} {...screen} />
      ))}
    </Stack.Navigator>
  );
}
