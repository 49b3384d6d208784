import type { Meta, StoryObj } from '@storybook/react';

import { missingHotelCheck, TRIP_CHECKS } from '@dev/fixtures/tripChecks';
import { romeTrip } from '@dev/fixtures/trips';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { TripDetailScreenView } from '../screens/TripDetailScreen.view';
import { TripChecksView } from './TripChecks.view';

const meta = {
  title: 'Trip checks',
  component: TripChecksView,
  parameters: { isSignedIn: true },
  args: { checks: [missingHotelCheck], onOpen: noop, onDismiss: noop },
  render: args => (
    <TripDetailScreenView
      {...LOADED_STATE}
      trip={romeTrip}
      header={<TripChecksView {...args} />}
      onOpenSegment={noop}
      onOpenLayoverGuide={noop}
      onAddToCalendar={noop}
      onShare={noop}
      onBack={noop}
    />
  ),
} satisfies Meta<typeof TripChecksView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const MissingHotel: Story = {};
export const Collapsed: Story = { args: { checks: TRIP_CHECKS } };
export const BookingConflicts: Story = { args: { checks: TRIP_CHECKS.slice(3, 6) } };
