import { test, type Page } from '@playwright/test';
import moment from 'moment';

import type { FlightStatus } from '../../src/api/schema';
import { callApi } from './api';
import { addManualBooking } from './trips';

const FIRST_FLIGHT_NUMBER = 3_000;
const FLIGHT_NUMBERS_PER_WORKER = 50;

let addedFlightCount = 0;

/** Tests share the fake feed, so each worker process has a range of its own. */
function allocateFlightNumber(): number {
  return FIRST_FLIGHT_NUMBER + test.info().workerIndex * FLIGHT_NUMBERS_PER_WORKER + addedFlightCount++;
}

/** Adds a flight to the fake feed: by default from Boston's gate C12 to Lisbon, in three hours. */
export function addFlight(page: Page, overrides: object = {}): Promise<FlightStatus> {
  const departureAt = moment().add(3, 'hours').startOf('minute');
  const data = {
    carrier: 'TP',
    number: allocateFlightNumber(),
    origin: 'BOS',
    destination: 'LIS',
    departureAt,
    arrivalAt: departureAt.clone().add(390, 'minutes'),
    depGate: 'C12',
    ...overrides,
  };
  return callApi(page, 'POST', '/dev/flights', { data });
}

export function injectFlightChange(page: Page, flightKey: string, change: object): Promise<void> {
  return callApi(page, 'POST', '/dev/flights/changes', { data: { flightKey, ...change } });
}

/** Adds a flight to the fake feed and tracks it, and returns its key. */
export async function trackNewFlight(page: Page, sessionToken: string): Promise<string> {
  const { flightKey } = await addFlight(page);
  await callApi(page, 'POST', '/tracked-flights', { data: { flightKey }, sessionToken });
  return flightKey;
}

/** Adds `flights` as one booking, and returns the id of its trip. */
export function bookFlights(page: Page, sessionToken: string, flights: FlightStatus[]): Promise<string> {
  const segments = flights.map(({ carrier, number, origin, destination, departure, arrival }) => ({
    flightNumber: `${carrier} ${number}`,
    origin: origin.code,
    destination: destination.code,
    departureLocal: departure.scheduledAt.slice(0, 16),
    arrivalLocal: arrival.scheduledAt.slice(0, 16),
  }));
  return addManualBooking(page, sessionToken, { kind: 'flight', segments });
}

/** Books Boston to Rome with 115 minutes in Lisbon, and returns the key of the flight to Lisbon. */
export async function bookConnection(page: Page, sessionToken: string): Promise<string> {
  const inbound = await addFlight(page, { arrGate: 'N43' });
  const getTimeAfterLanding = (minutes: number) =>
    moment(inbound.arrival.scheduledAt).add(minutes, 'minutes');
  const outbound = await addFlight(page, {
    origin: 'LIS',
    destination: 'FCO',
    depGate: 'S14',
    departureAt: getTimeAfterLanding(115),
    arrivalAt: getTimeAfterLanding(295),
  });
  await bookFlights(page, sessionToken, [inbound, outbound]);
  return inbound.flightKey;
}
