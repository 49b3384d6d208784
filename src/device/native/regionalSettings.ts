import { getLocales, uses24HourClock } from 'react-native-localize';

import type { RegionalSettings } from '@/i18n/regionalSettings';

export function readRegionalSettings(): RegionalSettings {
  return { locale: getLocales()[0].languageTag, uses24HourClock: uses24HourClock() };
}
