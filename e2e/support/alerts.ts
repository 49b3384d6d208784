import type { Page } from '@playwright/test';
import moment from 'moment';

import { API_URL } from './addresses';

interface Route {
  origin: string;
  destination: string;
}

export async function createAlert(page: Page, sessionToken: string, route: Route): Promise<void> {
  await page.request.post(`${API_URL}/alerts`, {
    data: {
      kind: 'flight',
      scope: 'route',
      ...route,
      startDate: moment.utc().add(60, 'days').format('YYYY-MM-DD'),
    },
    headers: { Authorization: `Bearer ${sessionToken}` },
    failOnStatusCode: true,
  });
}

/** Changes the route's prices for every user, so each test needs a route of its own. Checks its alerts too. */
export async function changeFlightPrices(page: Page, route: Route, changePercent: number): Promise<void> {
  await page.request.post(`${API_URL}/dev/prices/changes`, {
    data: { ...route, changePercent },
    failOnStatusCode: true,
  });
}
