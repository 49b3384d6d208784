import { fireEvent, screen } from '@testing-library/react-native';

import { createFlightStatusHandlers } from '@dev/api/flightStatusHandlers';
import { buildFlightStatus } from '@dev/fixtures/flightStatuses';
import { LOCATIONS } from '@dev/fixtures/locations';
import { outboundFlight } from '@dev/fixtures/trips';
import { pickDateTime } from '@dev/testing/pickDateTime';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import type { SegmentValues } from '../form/bookingForm';

const status = buildFlightStatus({
  flightKey: outboundFlight.flightKey,
  departure: { scheduledAt: outboundFlight.startAt, estimatedAt: null, actualAt: null },
  arrival: { scheduledAt: outboundFlight.endAt, estimatedAt: null, actualAt: null },
});

async function enterFlight(values: Partial<SegmentValues> = {}, statuses = [status]) {
  await renderApp({ isSignedIn: true, handlers: createFlightStatusHandlers(statuses) });
  await openScreen('BookingForm', { prefill: { segments: [{ flightNumber: 'tp 218', ...values }] } });
  await pickDateTime('Departure date', '2027-03-09');
}

it('fills in the airports and times from the flight number and date', async () => {
  await enterFlight();

  for (const name of [
    'From, Boston (BOS)',
    'To, Lisbon (LIS)',
    'Departure time, 18:05',
    'Arrival date, Mar 10, 2027',
    'Arrival time, 05:35',
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

it('keeps a time that the user entered', async () => {
  await enterFlight({ startTime: '17:00' });

  await screen.findByText("Tap to use the airline's schedule.");

  expect(screen.getByRole('button', { name: 'Departure time, 17:00' })).toBeOnTheScreen();
});

it('clears what it filled in when the number changes to an unknown flight', async () => {
  await enterFlight();
  await screen.findByRole('button', { name: 'From, Boston (BOS)' });

  fireEvent.changeText(screen.getByDisplayValue('tp 218'), 'tp 2189');
  await advanceTime(1_000);

  expect(await screen.findByRole('button', { name: 'From, Choose' })).toBeOnTheScreen();
});

it('lets the user choose among several legs', async () => {
  const secondLeg = buildFlightStatus({
    flightKey: 'TP218-2027-03-09-LIS',
    origin: LOCATIONS.LIS,
    destination: LOCATIONS.FCO,
  });
  await enterFlight({}, [status, secondLeg]);

  fireEvent.press(await screen.findByRole('radio', { name: /^Lisbon to Rome/ }));

  expect(await screen.findByRole('button', { name: 'To, Rome (FCO)' })).toBeOnTheScreen();
});
