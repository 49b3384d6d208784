import type { DeviceServices } from '../services';
import { DateTimePicker } from './DateTimePicker';
import { Gradient } from './Gradient';
import { readRegionalSettings } from './regionalSettings';
import { secureStorage } from './secureStorage';

export function createNativeServices(): DeviceServices {
  return {
    secureStorage,
    regionalSettings: readRegionalSettings(),
    DateTimePicker,
    Gradient,
  };
}
