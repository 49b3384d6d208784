import type { Page } from '@playwright/test';

import { callApi } from './api';
import { getFutureDate } from './dates';

interface Route {
  origin: string;
  destination: string;
}

export function createAlert(page: Page, sessionToken: string, route: Route): Promise<void> {
  const data = { kind: 'flight', scope: 'route', ...route, startDate: getFutureDate(60) };
  return callApi(page, 'POST', '/alerts', { data, sessionToken });
}

/** Changes the market's prices for every user, so each test needs a market of its own. Checks its alerts too. */
export function changePrices(
  page: Page,
  market: Route | { kind: 'hotel'; destination: string },
  changePercent: number,
): Promise<void> {
  return callApi(page, 'POST', '/dev/prices/changes', { data: { ...market, changePercent } });
}
