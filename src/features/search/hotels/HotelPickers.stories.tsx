import type { Meta, StoryObj } from '@storybook/react';

import { hotelCriteria } from '@dev/fixtures/hotelResults';
import { noop } from '@dev/stories/noop';

import { buildHotelForm } from './hotelForm';
import { HotelPickers } from './HotelPickers';

const meta = {
  title: 'Hotel pickers',
  component: HotelPickers,
  args: { form: buildHotelForm(hotelCriteria), onOpenPickerChange: noop, onChange: noop },
} satisfies Meta<typeof HotelPickers>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Destination: Story = { args: { openPicker: 'destination' } };
export const GuestsAndRooms: Story = { args: { openPicker: 'occupancy' } };
