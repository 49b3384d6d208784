/** The entry of debug builds on a phone. */
import { AppRegistry, NativeModules } from 'react-native';

import { scheduleBackgroundSteps } from '@/backgroundSteps';
import { createNativeServices } from '@/device/native';

import { name as appName } from '../app.json';
import { DevApp } from './DevApp';

const API_PORT = 8000;

const services = createNativeServices();
// The API runs on the computer that serves this bundle.
const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
const apiUrl = bundleUrl.replace(/:\d+\/.*$/, `:${API_PORT}`);

function DebugApp() {
  return <DevApp services={services} apiUrl={apiUrl} />;
}

scheduleBackgroundSteps(services, { baseURL: apiUrl });
AppRegistry.registerComponent(appName, () => DebugApp);
