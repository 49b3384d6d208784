import type { Meta, StoryObj } from '@storybook/react';

import type { FlightStatus } from '@/api/schema';
import { applyStatuses } from '@/features/trips';
import { ALERTS, hotelAlert, uncheckedAlert } from '@dev/fixtures/alerts';
import { buildFlightStatus } from '@dev/fixtures/flightStatuses';
import { connectingFlight, outboundFlight, romeTrip } from '@dev/fixtures/trips';
import { buildOutboundStatus, DEPARTURE_DAY_NOW } from '@dev/fixtures/widgets';
import { HomeScreen } from '@dev/widgets/HomeScreen';

import { buildWidgetSnapshot, type AccountData } from './buildSnapshot';

function buildTrips(changes: Partial<FlightStatus> = {}): AccountData['trips'] {
  const statuses = { [outboundFlight.flightKey]: buildOutboundStatus(changes) };
  return { segments: applyStatuses(romeTrip.segments, statuses), storedAt: DEPARTURE_DAY_NOW };
}

/** Draws a snapshot from the day of departure, as it looks at `shownAt`. */
function buildStory(data: AccountData | null, shownAt?: string): StoryObj {
  const now = shownAt ? Date.parse(shownAt) : DEPARTURE_DAY_NOW;
  return { render: () => <HomeScreen snapshot={buildWidgetSnapshot(data, DEPARTURE_DAY_NOW)} now={now} /> };
}

const delay = {
  delayMin: 85,
  depGate: 'C20',
  departure: {
    scheduledAt: outboundFlight.startAt,
    estimatedAt: '2027-03-09T19:30:00-05:00',
    actualAt: null,
  },
};

export default { title: 'Widgets' } satisfies Meta;

/** The source of the preview images in Android's widget picker. */
export const OnTime: StoryObj = {
  render() {
    const updatedAt = '2027-03-10T05:51:00Z';
    const now = Date.parse(updatedAt);
    const status = buildFlightStatus({ depGate: 'S14', updatedAt });
    const trips = { segments: [{ ...connectingFlight, status }], storedAt: now };
    const alerts = ALERTS.map(alert => ({ ...alert, checkedAt: updatedAt }));
    return <HomeScreen snapshot={buildWidgetSnapshot({ trips, alerts }, now)} now={now} />;
  },
};
export const Delayed = buildStory({ trips: buildTrips(delay), alerts: [hotelAlert] });
export const Cancelled = buildStory({ trips: buildTrips({ state: 'cancelled' }), alerts: [uncheckedAlert] });
export const InFlight = buildStory({ trips: buildTrips(), alerts: ALERTS }, '2027-03-10T05:10:00Z');
export const HotelCheckOut = buildStory({ trips: buildTrips(), alerts: null }, '2027-03-13T09:00:00Z');
export const CarPickup = buildStory({ trips: buildTrips(), alerts: [] }, '2027-03-11T20:00:00Z');
export const Empty = buildStory({ trips: { segments: [], storedAt: DEPARTURE_DAY_NOW }, alerts: [] });
export const SignedOut = buildStory(null);
