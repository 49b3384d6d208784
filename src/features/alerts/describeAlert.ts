import { t } from 'i18next';

import { MINUTE_MS } from '@/api/queryClient';
import type { Alert, PriceChange } from '@/api/schema';
import type { ChartPoint } from '@/components/charts';
import { formatPartySize, type FlightCriteria } from '@/features/search';
import { formatDate, formatDateRange, formatInstant } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';

export function getAlertParty({ passengers, children, infants, cabin }: Alert): FlightCriteria['party'] {
  return { adults: passengers - children - infants, children, infants, cabin: cabin ?? 'economy' };
}

export function formatAlertTitle(alert: Alert): string {
  const city = alert.destinationLocation?.city ?? alert.destination;
  if (alert.kind === 'hotel') {
    return alert.destinationLocation?.kind === 'airport'
      ? t('hotels:titleAtAirport', { code: alert.destination })
      : t('hotels:title', { city });
  }
  return t('route', {
    origin: alert.originLocation?.city ?? alert.origin,
    destination: alert.region ? t(`alerts:regionsInTitle.${alert.region}`) : city,
  });
}

export function formatFlexibleDates(flexibleMonth: string, nights: number | null): string {
  const month = formatDate(`${flexibleMonth}-01`, 'month');
  return nights === null ? t('alerts:anyDay', { month }) : t('alerts:anyNights', { month, count: nights });
}

export function formatAlertSubtitle(alert: Alert): string {
  const dates = alert.flexibleMonth
    ? formatFlexibleDates(alert.flexibleMonth, alert.nights)
    : alert.startDate && formatDateRange(alert.startDate, alert.endDate);
  if (alert.kind === 'hotel') {
    const roomCount = alert.rooms ?? 1;
    return joinDetails(
      dates,
      t('hotels:guestCount', { count: alert.passengers }),
      roomCount > 1 && t('hotels:roomCount', { count: roomCount }),
    );
  }
  const party = getAlertParty(alert);
  const bagCount = alert.checkedBags * (party.adults + party.children);
  return joinDetails(
    dates,
    formatPartySize(party),
    party.cabin !== 'economy' && t(`search:cabins.${party.cabin}`),
    bagCount > 0 && t('search:bags.short', { count: bagCount }),
  );
}

/** Formats the size of `change` without its direction: "$152 · 8%". */
export function formatChange({ amount, percent }: PriceChange, currency: string): string {
  const roundedPercent = Math.round(Math.abs(percent));
  return joinDetails(
    formatPrice(Math.abs(Number(amount)), currency),
    roundedPercent > 0 && t('alerts:percent', { percent: roundedPercent }),
  );
}

/** True when the latest check found no offer, so that `alert.price` is an earlier one. */
export function isSoldOut(alert: Alert): boolean {
  return alert.active && alert.checkedAt !== null && alert.options.length === 0;
}

export function listChartPoints({ history }: Alert): ChartPoint[] {
  return history.map(point => ({ date: point.observedAt, price: Number(point.price) }));
}

export function formatCheckTime(checkedAt: string, now: number): string {
  const minutes = Math.floor((now - Date.parse(checkedAt)) / MINUTE_MS);
  if (minutes >= 60) {
    return t('alerts:checked.at', { time: formatInstant(checkedAt) });
  }
  return minutes < 1 ? t('alerts:checked.now') : t('alerts:checked.minutes', { count: minutes });
}
