import { App } from '@/App';
import type { DeviceServices } from '@/device/services';

/** The app as debug builds and the browser preview run it. */
export function DevApp({ services, apiUrl }: { services: DeviceServices; apiUrl: string }) {
  return <App services={services} connection={{ baseURL: apiUrl }} environmentLabel="Sample data" />;
}
