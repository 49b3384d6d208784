import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { Popup } from '@/components/modals';
import { LOCATIONS } from '@dev/fixtures/locations';
import { noop } from '@dev/stories/noop';

import { LocationPickerView } from './LocationPicker.view';

const meta = {
  title: 'Location picker',
  component: LocationPickerView,
  args: {
    text: 'rom',
    error: null,
    recentLocations: [LOCATIONS.BOS, LOCATIONS.LIS],
    onTextChange: noop,
    onRetry: noop,
    onSelect: noop,
  },
  render: args => (
    <Popup isOpen title="Where to?" onClose={noop}>
      <LocationPickerView {...args} />
    </Popup>
  ),
} satisfies Meta<typeof LocationPickerView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Recent: Story = { args: { text: '' } };
export const Matches: Story = { args: { matches: [LOCATIONS.ROM, LOCATIONS.FCO, LOCATIONS.CIA] } };
export const Loading: Story = {};
export const NoMatch: Story = { args: { text: 'Atlantis', matches: [] } };
export const Offline: Story = { args: { error: new ApiError('offline') } };
