// The app on a phone, with the speed chosen from React Native's Dev Menu.
// A debug build loads this module when .env has METRO_ENTRY=dev/phone/index.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createNativeServices } from '../../src/services/native';
import { simulateSpeed } from './simulateSpeed';

const services = simulateSpeed(createNativeServices());

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
