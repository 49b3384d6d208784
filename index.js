import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { scheduleBackgroundSteps } from './src/backgroundSteps';
import { createNativeServices } from './src/device/native';

const services = createNativeServices();
const connection = { baseURL: process.env.EXPO_PUBLIC_API_URL };

function ReleaseApp() {
  return <App services={services} connection={connection} />;
}

scheduleBackgroundSteps(services, connection);
AppRegistry.registerComponent(appName, () => ReleaseApp);
