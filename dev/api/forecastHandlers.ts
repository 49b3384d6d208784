import { buyForecast } from '../fixtures/forecasts';
import type { Handlers } from './handlers';

export function createForecastHandlers(): Handlers {
  return { 'get /forecast': () => buyForecast };
}
