import type { DeviceServices } from '../services';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { DateTimePicker } from './DateTimePicker';
import { Gradient } from './Gradient';
import { links } from './links';
import { readRegionalSettings } from './regionalSettings';
import { secureStorage } from './secureStorage';
import { share } from './share';

export function createNativeServices(): DeviceServices {
  return {
    secureStorage,
    regionalSettings: readRegionalSettings(),
    DateTimePicker,
    calendar,
    clipboard,
    links,
    share,
    Gradient,
  };
}
