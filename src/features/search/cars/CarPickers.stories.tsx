import type { Meta, StoryObj } from '@storybook/react';

import { carCriteria } from '@dev/fixtures/carResults';
import { noop } from '@dev/stories/noop';

import { buildCarForm } from './carForm';
import { CarPickers } from './CarPickers';

const meta = {
  title: 'Car pickers',
  component: CarPickers,
  args: { form: buildCarForm(carCriteria), onOpenPickerChange: noop, onChange: noop },
} satisfies Meta<typeof CarPickers>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Times: Story = { args: { openPicker: 'times' } };
export const DriverAge: Story = { args: { openPicker: 'driverAge' } };
