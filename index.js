// Must be first: uuid and route encryption read crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';

const services = createNativeServices();

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
