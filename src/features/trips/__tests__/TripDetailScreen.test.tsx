import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTripHandlers } from '@dev/api/tripHandlers';
import {
  buildFlightSegment,
  buildTrip,
  hotelSegment,
  outboundFlight,
  romeTrip,
  SHARE_LINK,
} from '@dev/fixtures/trips';
import { advanceTime, openScreen, renderApp, TEST_SESSION_TOKEN } from '@dev/testing/renderApp';

import type { OwnedSegment } from '../segments';
import { pressControl } from './pressControl';

async function openTrip(segments?: OwnedSegment[]) {
  const handlers = segments && createTripHandlers([buildTrip('rome', romeTrip.destination, segments)]);
  const app = await renderApp({ isSignedIn: true, handlers });
  await openScreen('TripDetail', { tripId: 'rome' });
  await advanceTime(500);
  return app;
}

it('re-renders only the countdown when a minute passes', async () => {
  await openTrip([{ ...outboundFlight, startAt: '2027-03-01T12:59:00-05:00' }, hotelSegment]);
  // React gives an element new props whenever its parent renders.
  const listTextProps = () => screen.getAllByText(/\S/).map(element => element.props);
  const previousProps = listTextProps();

  await advanceTime(65_000);

  const renderedProps = listTextProps().filter(props => !previousProps.includes(props));
  expect(renderedProps.map(props => props.children)).toEqual(['in 2h\u00A013m']);
});

describe('a layover of 38 minutes that has begun', () => {
  const flights = [
    buildFlightSegment(1, 'BOS-LIS', '2027-03-01T04:00:00-05:00', '2027-03-01T15:30:00Z'),
    buildFlightSegment(2, 'LIS-FCO', '2027-03-01T16:08:00Z', '2027-03-01T20:00:00+01:00'),
  ];

  it('is labelled as a tight connection', async () => {
    await openTrip(flights);

    expect(screen.getByText('Tight connection')).toBeOnTheScreen();
  });

  it('counts down to the next departure', async () => {
    await openTrip(flights);

    expect(screen.getByText('23 min left')).toBeOnTheScreen();
  });
});

it('shows no day tabs for a trip of one day', async () => {
  await openTrip([outboundFlight]);

  expect(screen.queryByRole('tab', { name: 'Tue · Mar 9' })).not.toBeOnTheScreen();
});

it('shows a tab for each day of a longer trip', async () => {
  await openTrip([outboundFlight, hotelSegment]);

  expect(screen.getAllByRole('tab', { name: / · Mar \d+$/ })).toHaveLength(3);
});

it.each([
  ['AKL-HNL', '2027-02-10T10:00:00+13:00', '2027-02-09T19:45:00-10:00', '−1'],
  ['LAX-SYD', '2027-02-10T22:30:00-08:00', '2027-02-12T08:30:00+11:00', '+2'],
])('marks the day offset of %s', async (route, startAt, endAt, expectedOffset) => {
  await openTrip([buildFlightSegment(1, route, startAt, endAt)]);

  expect(screen.getByText(expectedOffset)).toBeOnTheScreen();
});

it('adds no duplicate calendar events on a second tap', async () => {
  const { services } = await openTrip();

  fireEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));
  await pressControl('Add to calendar');

  expect(services.calendar.events.size).toBe(8);
});

it('points to Settings when calendar access is denied', async () => {
  const { services } = await openTrip();
  services.calendar.requestAccess = async () => 'denied';

  await pressControl('Add to calendar');

  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
});

it('hands a new link to the share sheet', async () => {
  const { services } = await openTrip();

  await pressControl('Share trip');
  await pressControl('Share link');

  expect(services.share.sharedLinks).toMatchObject([{ url: SHARE_LINK.shareUrl }]);
});

it('opens a shared link for a guest', async () => {
  const { services } = await renderApp({ handlers: createTripHandlers([{ ...romeTrip, ...SHARE_LINK }]) });

  await act(async () => services.links.receiveUrl(SHARE_LINK.shareUrl));

  expect(await screen.findByText(/shared with you/)).toBeOnTheScreen();
});

it('renames the trip', async () => {
  await openTrip();

  await pressControl('Rename trip');
  fireEvent.changeText(screen.getByLabelText('Trip name'), 'Spring break');
  await pressControl('Save');

  expect(await screen.findByText('Spring break')).toBeOnTheScreen();
});

it('merges the chosen trip after a confirmation', async () => {
  const { api } = await openTrip();

  await pressControl('Merge with another trip');
  await pressControl(/^Berlin/);
  await pressControl('Merge');

  expect(api.requests).toContainEqual(
    expect.objectContaining({ path: { tripId: 'rome' }, body: { otherTripId: 'berlin' } }),
  );
});

it('removes a deleted trip from the list', async () => {
  await openTrip();

  await pressControl('Delete trip');
  await pressControl('Delete');
  await pressControl('Trips', 'tab');

  expect(screen.getByRole('tab', { name: 'Upcoming 2' })).toBeOnTheScreen();
});

it('returns to the timeline without a deleted booking', async () => {
  await openTrip();

  await pressControl(/^Check-in/);
  await pressControl('Delete booking');
  await pressControl('Delete');

  expect(await screen.findByText('Boston to Lisbon')).toBeOnTheScreen();
  expect(screen.queryByText('Casa Monti Suites')).toBeNull();
});

it('opens the trip to which a booking was moved', async () => {
  await openTrip();

  await pressControl(/^Car pick-up/);
  await pressControl('Move to another trip');
  await pressControl(/^Berlin/);

  expect(await screen.findByText('Boston to Berlin')).toBeOnTheScreen();
});

it('shows a change that the server announces', async () => {
  const { api, sockets } = await openTrip();
  Object.assign(api.handlers, createTripHandlers([{ ...romeTrip, title: 'Spring break' }]));

  await act(async () => sockets.publishEvent('user', TEST_SESSION_TOKEN, { type: 'tripsChanged' }));

  expect(await screen.findByText('Spring break')).toBeOnTheScreen();
});
