import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '../screens/HomeScreen';
import { PracticeScreen } from '../screens/PracticeScreen';
import { RoutePlannerScreen } from '../screens/RoutePlannerScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Practice" component={PracticeScreen} />
      <Tabs.Screen name="Routes" component={RoutePlannerScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
