import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import {
  endedAlert,
  hotelAlert,
  pausedAlert,
  regionAlert,
  routeAlert,
  uncheckedAlert,
} from '@dev/fixtures/alerts';
import { FIXTURE_NOW } from '@dev/fixtures/clock';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { AlertDetailScreenView } from './AlertDetailScreen.view';

const meta = {
  title: 'Alerts/Detail',
  component: AlertDetailScreenView,
  args: {
    ...LOADED_STATE,
    alert: routeAlert,
    now: FIXTURE_NOW,
    onActiveChange: noop,
    onSearch: noop,
    onEdit: noop,
    onCreateAlert: noop,
    onDelete: noop,
    onSignIn: noop,
    onBack: noop,
  },
} satisfies Meta<typeof AlertDetailScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const laterStay = { ...hotelAlert.options[0], startDate: '2027-04-25', endDate: '2027-04-28', price: '318' };

export const Route: Story = {};
export const Region: Story = { args: { alert: regionAlert } };
export const FlexibleHotel: Story = {
  args: {
    alert: {
      ...hotelAlert,
      flexibleMonth: '2027-04',
      nights: 3,
      options: [...hotelAlert.options, laterStay],
    },
  },
};
export const Checking: Story = { args: { alert: uncheckedAlert } };
export const Paused: Story = { args: { alert: pausedAlert } };
export const Ended: Story = { args: { alert: endedAlert } };
export const Offline: Story = { args: { isOffline: true } };
export const Loading: Story = { args: { alert: undefined } };
export const Failed: Story = { args: { alert: undefined, error: new ApiError('timeout') } };
export const Deleted: Story = {
  args: { alert: undefined, error: new ApiError('response', 404, { code: 'not_found' }) },
};
