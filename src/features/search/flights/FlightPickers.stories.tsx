import type { Meta, StoryObj } from '@storybook/react';

import { flightCriteria } from '@dev/fixtures/flightResults';
import { noop } from '@dev/stories/noop';

import { buildFlightForm } from './flightForm';
import { FlightPickers } from './FlightPickers';

const meta = {
  title: 'Flight pickers',
  component: FlightPickers,
  args: { form: buildFlightForm(flightCriteria), onOpenPickerChange: noop, onChange: noop },
} satisfies Meta<typeof FlightPickers>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Origin: Story = { args: { openPicker: 'origin' } };
export const Dates: Story = { args: { openPicker: 'dates' } };
export const Travellers: Story = { args: { openPicker: 'party' } };
export const CheckedBags: Story = { args: { openPicker: 'checkedBags' } };
