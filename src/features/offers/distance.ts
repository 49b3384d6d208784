import { t } from 'i18next';

import { cacheFormatters, getRegionalSettings } from '@/i18n/regionalSettings';

const KM_PER_MILE = 1.609344;
const MILE_REGION_PATTERN = /-(US|GB)\b/;

const getFormatter = cacheFormatters(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

/** Formats in the unit of the road signs in the phone's region. */
export function formatDistance(distanceKm: number): string {
  const usesMiles = MILE_REGION_PATTERN.test(getRegionalSettings().locale);
  const distance = usesMiles ? distanceKm / KM_PER_MILE : distanceKm;
  const value = getFormatter({ maximumFractionDigits: distance < 10 ? 1 : 0 }).format(distance);
  return t(usesMiles ? 'offers:distance.miles' : 'offers:distance.km', { value });
}
