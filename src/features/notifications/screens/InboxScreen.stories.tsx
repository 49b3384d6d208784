import { FIXTURE_NOW } from '@dev/fixtures/clock';
import { buildNotification, NOTIFICATIONS } from '@dev/fixtures/notifications';
import { noop } from '@dev/stories/noop';
import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';

import { buildInboxRows } from '../inboxRows';
import { InboxView } from './InboxScreen.view';

const meta = {
  title: 'Notifications/Inbox',
  component: InboxView,
  args: {
    rows: buildInboxRows(NOTIFICATIONS, FIXTURE_NOW),
    unreadCount: 2,
    error: null,
    nextPageStatus: 'idle',
    permissionNotice: null,
    isSignedIn: true,
    isOffline: false,
    isRefreshing: false,
    cachedAt: FIXTURE_NOW - 120_000,
    onBack: noop,
    onRefresh: noop,
    onLoadMore: noop,
    onOpen: noop,
    onMarkAllRead: noop,
    onOpenSettings: noop,
    onFollowFlight: noop,
    onSignIn: noop,
  },
} satisfies Meta<typeof InboxView>;

export default meta;
type Story = StoryObj<typeof meta>;

const longNotification = buildNotification({
  kind: 'diversion',
  title: 'Diverted to Santa Cruz de Tenerife (TFN)',
  body: 'IB 6842 to Las Palmas de Gran Canaria (Grandma Maria and the twins from Lisbon) lands at TFN at 14:40 local time.',
});

export const Loaded: Story = {};
export const Loading: Story = { args: { rows: undefined, unreadCount: 0 } };
export const Empty: Story = {
  args: { rows: [], unreadCount: 0, permissionNotice: { permission: 'undetermined', onEnable: noop } },
};
export const Failed: Story = { args: { ...Loading.args, error: new ApiError('timeout') } };
export const Offline: Story = { args: { isOffline: true } };
export const SignedOut: Story = { args: { ...Loading.args, isSignedIn: false } };
export const PermissionDenied: Story = {
  args: { permissionNotice: { permission: 'denied', onEnable: noop } },
};
export const LongContentAndFailedPage: Story = {
  args: { rows: buildInboxRows([longNotification], FIXTURE_NOW), unreadCount: 128, nextPageStatus: 'failed' },
};
