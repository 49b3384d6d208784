export type { ChartPoint } from './geometry';
export * from './PriceChart';
export * from './Sparkline';
