import { App } from '@/App';
import type { DeviceServices } from '@/device/services';

import { createDevAppleSignIn } from './testLogins/devAppleSignIn';
import { TestLogins } from './testLogins/TestLogins';

/** The app as debug builds and the browser preview run it. */
export function DevApp({ services, apiUrl }: { services: DeviceServices; apiUrl: string }) {
  return (
    <App
      services={{ ...services, appleSignIn: createDevAppleSignIn(apiUrl) }}
      connection={{ baseURL: apiUrl }}
      environmentLabel="Sample data"
      signInAccessory={TestLogins}
    />
  );
}
