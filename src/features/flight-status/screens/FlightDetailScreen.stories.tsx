import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import type { FlightStatus } from '@/api/schema';
import { airborneStatus, buildFlightStatus, landedCodeshareStatus } from '@dev/fixtures/flightStatuses';
import { LOCATIONS } from '@dev/fixtures/locations';
import { outboundFlight } from '@dev/fixtures/trips';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { FollowFooter } from '../detail/FollowFooter';
import { FollowPopup } from '../detail/FollowPopup';
import { buildLiveFlight } from '../liveFlight';
import { FlightDetailScreenView } from './FlightDetailScreen.view';

const { previous } = buildFlightStatus();
const imminentStatus = buildFlightStatus({
  departure: { scheduledAt: '2027-03-01T11:05:00-05:00', estimatedAt: null, actualAt: null },
  arrival: { scheduledAt: '2027-03-01T22:35:00Z', estimatedAt: null, actualAt: null },
});

function buildArgs(status: FlightStatus, flightKey = status.flightKey) {
  const flight = buildLiveFlight({ flightKey, status });
  return { flight, footer: <FollowFooter flight={flight} /> };
}

const meta = {
  title: 'Flight status/Flight',
  component: FlightDetailScreenView,
  args: { ...LOADED_STATE, isStatusPending: false, onOpenGuide: noop, onShare: noop, onBack: noop },
} satisfies Meta<typeof FlightDetailScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Scheduled: Story = { args: buildArgs(buildFlightStatus()) };
export const DelayedWithNewGate: Story = {
  args: buildArgs(
    buildFlightStatus({
      delayMin: 40,
      departure: {
        scheduledAt: '2027-03-01T18:05:00-05:00',
        estimatedAt: '2027-03-01T18:45:00-05:00',
        actualAt: null,
      },
      arrival: { scheduledAt: '2027-03-02T05:35:00Z', estimatedAt: '2027-03-02T06:15:00Z', actualAt: null },
      boardingAt: '2027-03-01T18:05:00-05:00',
      previous: { ...previous, depGate: 'C12' },
    }),
  ),
};
export const Rescheduled: Story = {
  args: buildArgs(
    buildFlightStatus({ previous: { ...previous, scheduledDepartureAt: '2027-03-01T20:05:00-05:00' } }),
  ),
};
export const Boarding: Story = { args: buildArgs({ ...imminentStatus, state: 'boarding' }) };
export const Departed: Story = {
  args: buildArgs({
    ...imminentStatus,
    state: 'departed',
    departure: { ...imminentStatus.departure, actualAt: '2027-03-01T10:42:00-05:00' },
  }),
};
export const AirborneAndFollowed: Story = {
  args: {
    ...buildArgs(airborneStatus),
    footer: (
      <FollowFooter flight={buildArgs(airborneStatus).flight} tracking={{ id: '1', label: "Mum's flight" }} />
    ),
  },
};
export const AcrossThePacific: Story = {
  args: buildArgs({
    ...airborneStatus,
    origin: {
      ...LOCATIONS.BOS,
      code: 'SFO',
      name: 'San Francisco International Airport',
      city: 'San Francisco',
      lat: 37.62,
      lon: -122.38,
    },
    destination: {
      ...LOCATIONS.LIS,
      code: 'HKG',
      name: 'Hong Kong International Airport',
      city: 'Hong Kong',
      lat: 22.31,
      lon: 113.91,
    },
    lat: 50.4,
    lon: 165,
    heading: 252,
  }),
};
export const LandedCodeshare: Story = { args: buildArgs(landedCodeshareStatus, 'UA8840-2027-03-01-FRA') };
export const Cancelled: Story = { args: buildArgs(buildFlightStatus({ state: 'cancelled' })) };
export const Diverted: Story = {
  args: buildArgs({
    ...airborneStatus,
    state: 'diverted',
    divertedTo: LOCATIONS.DUB,
    heading: 56,
    arrTerminal: null,
    arrGate: null,
    baggageBelt: null,
  }),
};
export const NoStatus: Story = { args: { flight: outboundFlight } };
export const Offline: Story = {
  args: { ...buildArgs({ ...airborneStatus, updatedAt: '2027-03-01T14:50:00Z' }), isOffline: true },
};
export const Following: Story = {
  args: {
    ...buildArgs(buildFlightStatus()),
    footer: <FollowPopup isOpen flightNumber="TP 218" onSave={async () => {}} onClose={noop} />,
  },
};
export const Loading: Story = { args: { isStatusPending: true } };
export const Unknown: Story = {};
export const Failed: Story = { args: { error: new ApiError('offline') } };
