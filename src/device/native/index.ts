import type { DeviceServices } from '../services';
import { Gradient } from './Gradient';
import { readRegionalSettings } from './regionalSettings';
import { secureStorage } from './secureStorage';

export function createNativeServices(): DeviceServices {
  return {
    secureStorage,
    regionalSettings: readRegionalSettings(),
    Gradient,
  };
}
