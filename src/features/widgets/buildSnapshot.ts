import { t } from 'i18next';

import type { Alert, PriceChange } from '@/api/schema';
import {
  MAX_ALERT_CHANGE_COUNT,
  WIDGET_SNAPSHOT_VERSION,
  type AlertChange,
  type EmptyState,
  type WidgetSnapshot,
} from '@/device/widgets';
import { formatAlertTitle, isSoldOut } from '@/features/alerts';
import type { StoredSegments } from '@/features/trips';
import { formatPrice } from '@/i18n/money';

import { buildAsOfText } from './timedText';
import { listTripEntries } from './tripEntries';

/** A field is null until its data has reached the phone. */
export interface AccountData {
  trips: StoredSegments | null;
  alerts: Alert[] | null;
}

type ChangedAlert = Alert & { change: PriceChange; price: string; checkedAt: string };

function hasCurrentChange(alert: Alert): alert is ChangedAlert {
  return alert.active && !isSoldOut(alert) && Boolean(alert.change && alert.price && alert.checkedAt);
}

function buildAlertChange(alert: ChangedAlert): AlertChange {
  const percent = Math.round(Math.abs(alert.change.percent));
  const isDrop = alert.change.percent < 0;
  const texts = {
    title: formatAlertTitle(alert),
    price: formatPrice(alert.price, alert.currency),
    difference: percent > 0 ? t('widgets:alerts.percent', { percent }) : t('widgets:alerts.belowOnePercent'),
  };
  return {
    ...texts,
    url: `farewing://alerts/${alert.id}`,
    isDrop,
    accessibilityLabel: t(isDrop ? 'widgets:alerts.drop' : 'widgets:alerts.rise', texts),
  };
}

function describeMissingData(widget: keyof AccountData, data: AccountData | null): EmptyState {
  return {
    title: t(`widgets:${widget}.title`),
    message: t(data ? 'widgets:openApp' : `widgets:${widget}.signedOut`),
  };
}

function describeEmptyList(widget: keyof AccountData): EmptyState {
  return { title: t(`widgets:${widget}.empty.title`), message: t(`widgets:${widget}.empty.message`) };
}

function describeUnchangedAlerts(alerts: Alert[]): EmptyState {
  const count = alerts.filter(alert => alert.active).length;
  return count > 0
    ? { title: t('widgets:alerts.unchanged'), message: t('widgets:alerts.watching', { count }) }
    : describeEmptyList('alerts');
}

/** Builds what the widgets of both platforms show. `data` is null for a guest. */
export function buildWidgetSnapshot(data: AccountData | null, now: number): WidgetSnapshot {
  const changedAlerts = (data?.alerts ?? [])
    .filter(hasCurrentChange)
    .sort((first, second) => Date.parse(second.change.changedAt) - Date.parse(first.change.changedAt))
    .slice(0, MAX_ALERT_CHANGE_COUNT);
  const checkTimes = changedAlerts.map(alert => Date.parse(alert.checkedAt));
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    trips: {
      url: 'farewing://trips',
      emptyState: data?.trips ? describeEmptyList('trips') : describeMissingData('trips', data),
      entries: data?.trips ? listTripEntries(data.trips, now) : [],
    },
    alerts: {
      url: 'farewing://alerts',
      title: t('widgets:alerts.title'),
      emptyState: data?.alerts ? describeUnchangedAlerts(data.alerts) : describeMissingData('alerts', data),
      asOf: checkTimes.length > 0 ? buildAsOfText(Math.min(...checkTimes)) : null,
      changes: changedAlerts.map(buildAlertChange),
    },
  };
}
