import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import {
  buildTrip,
  connectingFlight,
  hotelSegment,
  outboundFlight,
  romeTrip,
  SHARE_LINK,
} from '@dev/fixtures/trips';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { RenameTripPopup } from '../components/RenameTripPopup';
import { ShareTripSheet } from '../components/ShareTripSheet';
import { TripActions } from '../components/TripActions';
import { TripPickerPopup } from '../components/TripPickerPopup';
import { TripDetailScreenView } from './TripDetailScreen.view';

const tripInProgress = buildTrip('rome', romeTrip.destination, [
  { ...outboundFlight, startAt: '2027-03-01T07:10:00-05:00', endAt: '2027-03-01T18:39:00Z' },
  { ...connectingFlight, startAt: '2027-03-01T19:17:00Z', endAt: '2027-03-01T23:15:00+01:00' },
  { ...hotelSegment, startAt: '2027-03-01T15:00:00+01:00', endAt: '2027-03-06T11:00:00+01:00' },
]);
const cancelledTrip = {
  ...buildTrip('rome', romeTrip.destination, [
    { ...outboundFlight, isCancelled: true, operatingCarrier: 'LH', operatingNumber: 400 },
  ]),
  title: "Grandma's 80th birthday with the whole family in Lisbon",
};

const meta = {
  title: 'Trips/Detail',
  component: TripDetailScreenView,
  parameters: { isSignedIn: true },
  args: {
    ...LOADED_STATE,
    trip: romeTrip,
    footer: <TripActions trip={romeTrip} />,
    onOpenSegment: noop,
    onOpenLayoverGuide: noop,
    onAddToCalendar: noop,
    onShare: noop,
    onBack: noop,
  },
} satisfies Meta<typeof TripDetailScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Upcoming: Story = {};
export const TightConnection: Story = { args: { trip: tripInProgress } };
export const Cancelled: Story = { args: { trip: cancelledTrip } };
export const Sharing: Story = {
  args: { footer: <ShareTripSheet isOpen trip={{ ...romeTrip, ...SHARE_LINK }} onClose={noop} /> },
};
export const Renaming: Story = {
  args: { footer: <RenameTripPopup isOpen trip={romeTrip} onClose={noop} /> },
};
export const Merging: Story = {
  args: {
    footer: (
      <TripPickerPopup
        isOpen
        title="Merge with which trip?"
        currentTrip={romeTrip}
        onSelect={noop}
        onClose={noop}
      />
    ),
  },
};
export const Offline: Story = { args: { isOffline: true } };
export const Loading: Story = { args: { trip: undefined } };
export const OfflineWithoutCopy: Story = {
  args: { trip: undefined, cachedAt: 0, error: new ApiError('offline') },
};
export const Deleted: Story = {
  args: {
    trip: undefined,
    error: new ApiError('response', 404, {
      code: 'not_found',
      message: 'This trip was deleted or merged into another one.',
    }),
  },
};
