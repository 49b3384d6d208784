import type { Meta, StoryObj } from '@storybook/react';

import type { FlightStatus } from '@/api/schema';
import { createConnectionHandlers } from '@dev/api/connectionHandlers';
import { selfTransferEstimate } from '@dev/fixtures/connections';
import { airborneStatus, connectingStatus } from '@dev/fixtures/flightStatuses';
import { liveTrip } from '@dev/fixtures/liveTrip';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { applyStatuses } from '../liveSegments';
import { TripDetailScreenView } from '../screens/TripDetailScreen.view';

function buildTripWithStatuses(...statuses: FlightStatus[]) {
  const statusesByKey = Object.fromEntries(statuses.map(status => [status.flightKey, status]));
  return { ...liveTrip, segments: applyStatuses(liveTrip.segments, statusesByKey) };
}

const meta = {
  title: 'Connection help/Trip',
  component: TripDetailScreenView,
  parameters: { isSignedIn: true },
  args: {
    ...LOADED_STATE,
    trip: liveTrip,
    onOpenSegment: noop,
    onOpenLayoverGuide: noop,
    onAddToCalendar: noop,
    onShare: noop,
    onBack: noop,
  },
} satisfies Meta<typeof TripDetailScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Unlikely: Story = { args: { trip: buildTripWithStatuses(airborneStatus, connectingStatus) } };
export const ShortSelfTransfer: Story = {
  parameters: { handlers: createConnectionHandlers(selfTransferEstimate) },
};
export const Cancelled: Story = {
  args: { trip: buildTripWithStatuses(airborneStatus, { ...connectingStatus, state: 'cancelled' }) },
};
