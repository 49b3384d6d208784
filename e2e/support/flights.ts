import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { FlightStatus } from '../../src/api/schema';
import { API_URL } from './addresses';

const HOUR_MS = 3_600_000;

/** Adds a flight to the fake feed: by default from Boston's gate C12 to Lisbon, in three hours. */
export async function addFlight(page: Page, overrides: Record<string, unknown> = {}): Promise<FlightStatus> {
  const data = {
    carrier: 'TP',
    number: randomInt(2_000, 10_000),
    origin: 'BOS',
    destination: 'LIS',
    departureAt: new Date(Date.now() + 3 * HOUR_MS),
    arrivalAt: new Date(Date.now() + 9.5 * HOUR_MS),
    depGate: 'C12',
    ...overrides,
  };
  return (await page.request.post(`${API_URL}/dev/flights`, { data, failOnStatusCode: true })).json();
}

export async function injectFlightChange(
  page: Page,
  flightKey: string,
  change: Record<string, unknown>,
): Promise<void> {
  await page.request.post(`${API_URL}/dev/flights/changes`, {
    data: { flightKey, ...change },
    failOnStatusCode: true,
  });
}

export async function trackFlight(page: Page, sessionToken: string, flightKey: string): Promise<void> {
  await page.request.post(`${API_URL}/tracked-flights`, {
    data: { flightKey },
    headers: { Authorization: `Bearer ${sessionToken}` },
    failOnStatusCode: true,
  });
}
