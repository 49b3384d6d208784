import type { PriceForecast } from '@/api/schema';
import type { ChartPoint } from '@/components/charts';
import { countDaysBetween } from '@/i18n/dates';

const MAX_TYPICAL_DIFFERENCE_PERCENT = 2;

/** The latest fare, compared with the average of the history. */
interface FareSummary {
  latest: ChartPoint;
  level: 'below' | 'typical' | 'above';
  extreme?: 'lowest' | 'highest';
  absoluteDifference: number;
  differencePercent: number;
}

export function listChartPoints({ history }: PriceForecast): ChartPoint[] {
  return history.map(({ date, minPrice }) => ({ date, price: Number(minPrice) }));
}

export function countWindowDays(forecast: PriceForecast): number {
  return countDaysBetween(forecast.historyStartDate, forecast.historyEndDate) + 1;
}

export function isHistoryShort(forecast: PriceForecast): boolean {
  return forecast.history.length < forecast.minHistoryDayCount;
}

/** `points` must not be empty. */
export function summarizeFares(points: ChartPoint[]): FareSummary {
  const prices = points.map(point => point.price);
  const latest = points[points.length - 1];
  const averagePrice = prices.reduce((sum, price) => sum + price) / prices.length;
  const absoluteDifference = Math.abs(latest.price - averagePrice);
  const differencePercent = Math.round((100 * absoluteDifference) / averagePrice);
  const comparison = { latest, absoluteDifference, differencePercent };

  if (differencePercent <= MAX_TYPICAL_DIFFERENCE_PERCENT) {
    return { ...comparison, level: 'typical' };
  }
  return latest.price < averagePrice
    ? { ...comparison, level: 'below', extreme: latest.price === Math.min(...prices) ? 'lowest' : undefined }
    : {
        ...comparison,
        level: 'above',
        extreme: latest.price === Math.max(...prices) ? 'highest' : undefined,
      };
}
