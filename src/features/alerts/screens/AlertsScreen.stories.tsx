import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { PermissionNotice } from '@/features/notifications';
import {
  ALERTS,
  buildPrices,
  endedAlert,
  hotelAlert,
  routeAlert,
  uncheckedAlert,
} from '@dev/fixtures/alerts';
import { FIXTURE_NOW } from '@dev/fixtures/clock';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { AlertsScreenView } from './AlertsScreen.view';

const meta = {
  title: 'Alerts/List',
  component: AlertsScreenView,
  parameters: { tab: 'Alerts' },
  args: {
    ...LOADED_STATE,
    alerts: ALERTS,
    now: FIXTURE_NOW,
    onCreateAlert: noop,
    onOpenAlert: noop,
    onSignIn: noop,
  },
} satisfies Meta<typeof AlertsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Loaded: Story = {};
export const WithoutChanges: Story = {
  args: {
    alerts: [
      uncheckedAlert,
      { ...routeAlert, ...buildPrices([1748]) },
      { ...hotelAlert, options: [] },
      endedAlert,
    ],
  },
};
export const NotificationsDenied: Story = {
  args: { permissionNotice: <PermissionNotice permission="denied" onEnable={noop} /> },
};
export const Empty: Story = { args: { alerts: [] } };
export const Offline: Story = { args: { isOffline: true } };
export const SessionEnded: Story = { args: { isSignedIn: false } };
export const SignedOut: Story = { args: { alerts: undefined, isSignedIn: false } };
export const Loading: Story = { args: { alerts: undefined } };
export const Failed: Story = { args: { alerts: undefined, error: new ApiError('timeout') } };
