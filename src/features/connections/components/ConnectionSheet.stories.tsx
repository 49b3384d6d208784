import type { Meta, StoryObj } from '@storybook/react';

import { lisbonEstimate, selfTransferEstimate } from '@dev/fixtures/connections';
import { noop } from '@dev/stories/noop';

import { ConnectionSheet } from './ConnectionSheet';

const meta = {
  title: 'Connection help/Sheet',
  component: ConnectionSheet,
  args: {
    isOpen: true,
    city: 'Lisbon',
    layoverMinutes: 115,
    estimate: lisbonEstimate,
    onSeeLaterFlights: noop,
    onClose: noop,
  },
} satisfies Meta<typeof ConnectionSheet>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Comfortable: Story = {};
export const Short: Story = { args: { layoverMinutes: 65 } };
export const Unlikely: Story = { args: { layoverMinutes: 38 } };
export const Missed: Story = { args: { layoverMinutes: -20 } };
export const SelfTransfer: Story = { args: { layoverMinutes: 170, estimate: selfTransferEstimate } };
