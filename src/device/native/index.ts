import type { DeviceServices } from '../services';
import { appleSignIn } from './appleSignIn';
import { backgroundScheduler } from './backgroundScheduler';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { DateTimePicker } from './DateTimePicker';
import { geolocation } from './geolocation';
import { Gradient } from './Gradient';
import { deleteLegacyExports } from './legacyExports';
import { links } from './links';
import { createSystemNotifications } from './notifications';
import { pushGateway } from './pushGateway';
import { readRegionalSettings } from './regionalSettings';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { WebPage } from './WebPage';
import { createHomeScreenWidgets } from './widgets';

export function createNativeServices(): DeviceServices {
  deleteLegacyExports();
  return {
    secureStorage,
    regionalSettings: readRegionalSettings(),
    DateTimePicker,
    appleSignIn,
    backgroundScheduler,
    calendar,
    clipboard,
    geolocation,
    links,
    notifications: createSystemNotifications(),
    pushGateway,
    share,
    widgets: createHomeScreenWidgets(),
    Gradient,
    WebPage,
  };
}
