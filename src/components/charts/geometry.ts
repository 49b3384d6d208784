import moment from 'moment';

export interface ChartPoint {
  /** An ISO date, or an instant with its UTC offset. */
  date: string;
  price: number;
}

export interface Position {
  x: number;
  y: number;
}

export type Interval = [start: number, end: number];

interface Scale {
  domain: Interval;
  range: Interval;
}

/** Returns epoch milliseconds. A date without a time is midnight in the phone's time zone. */
function parseTime(isoValue: string): number {
  return moment(isoValue).valueOf();
}

export function getTimeDomain(points: ChartPoint[], startDate?: string, endDate?: string): Interval {
  return [parseTime(startDate ?? points[0].date), parseTime(endDate ?? points[points.length - 1].date)];
}

/** Returns round bounds that contain every price and whose midpoint is a whole number. */
export function getPriceDomain(points: ChartPoint[]): Interval {
  const prices = points.map(point => point.price);
  const [minPrice, maxPrice] = [Math.min(...prices), Math.max(...prices)];
  if (minPrice === maxPrice) {
    return [Math.ceil(minPrice) - 1, Math.ceil(minPrice) + 1];
  }
  const unit = Math.max(10 ** Math.floor(Math.log10((maxPrice - minPrice) / 4)), 1);
  const start = Math.floor(minPrice / unit) * unit;
  return [start, start + Math.ceil((maxPrice - start) / (2 * unit)) * 2 * unit];
}

/** Maps `value` linearly. A domain of zero length maps to the end of the range. */
function scaleValue(value: number, { domain, range }: Scale): number {
  const fraction = domain[0] === domain[1] ? 1 : (value - domain[0]) / (domain[1] - domain[0]);
  return range[0] + fraction * (range[1] - range[0]);
}

export function projectPoints(points: ChartPoint[], timeScale: Scale, priceScale: Scale): Position[] {
  return points.map(point => ({
    x: scaleValue(parseTime(point.date), timeScale),
    y: scaleValue(point.price, priceScale),
  }));
}

export function findNearestIndex(positions: Position[], x: number): number {
  const distances = positions.map(position => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}

/** Returns `count` evenly spaced values, including both ends of the interval. */
export function listTicks([start, end]: Interval, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + ((end - start) * index) / (count - 1));
}
