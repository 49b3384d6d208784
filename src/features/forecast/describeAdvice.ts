import { t } from 'i18next';
import ChartLine from 'lucide-react-native/icons/chart-line';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { PriceForecast } from '@/api/schema';
import { formatPrice } from '@/i18n/money';

import { countWindowDays, isHistoryShort, listChartPoints, summarizeFares } from './fareSummary';

const ADVICE_STYLES = {
  buy: { tone: 'success', icon: TrendingUp },
  wait: { tone: 'warning', icon: TrendingDown },
  none: { tone: 'neutral', icon: ChartLine },
} as const;

const OUTLOOK_KEYS = {
  buy: { below: 'buy', typical: 'buy', above: 'buyDespiteHighFare' },
  wait: { below: 'waitDespiteLowFare', typical: 'wait', above: 'wait' },
} as const;

export function describeAdvice({ advice, confidence }: PriceForecast) {
  return {
    ...ADVICE_STYLES[advice ?? 'none'],
    title: t(`forecast:advice.${advice ?? 'none'}`),
    confidenceLabel:
      confidence === null ? null : t('forecast:confidence', { percent: Math.round(confidence * 100) }),
  };
}

export function formatHistoryProgress({ history, minHistoryDayCount }: PriceForecast): string {
  return t('forecast:historyProgress', { count: history.length, required: minHistoryDayCount });
}

export function formatAdviceReason(forecast: PriceForecast): string {
  const days = countWindowDays(forecast);
  if (!forecast.advice) {
    return isHistoryShort(forecast)
      ? t('forecast:reason.shortHistory', { required: forecast.minHistoryDayCount, days })
      : t('forecast:reason.oldHistory');
  }
  const { level, extreme } = summarizeFares(listChartPoints(forecast));
  return [
    t(`forecast:reason.${extreme ?? level}`, { days }),
    t(`forecast:reason.${OUTLOOK_KEYS[forecast.advice][level]}`),
  ].join(' ');
}

/** A party sees a percentage, because an amount for one adult would be read as their total. */
export function formatBannerDetail(forecast: PriceForecast, isSingleTraveller: boolean): string {
  if (!forecast.advice) {
    return isHistoryShort(forecast) ? formatHistoryProgress(forecast) : t('forecast:banner.oldHistory');
  }
  const { level, absoluteDifference, differencePercent } = summarizeFares(listChartPoints(forecast));
  const amount = isSingleTraveller
    ? formatPrice(absoluteDifference, forecast.currency)
    : t('forecast:percent', { percent: differencePercent });
  return t(`forecast:banner.${level}`, { amount, days: countWindowDays(forecast) });
}
