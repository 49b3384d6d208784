import { FIXTURE_NOW } from '@dev/fixtures/clock';
import { noop } from '@dev/stories/noop';
import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';

import { NotificationSettingsView } from './NotificationSettingsScreen.view';

const meta = {
  title: 'Notifications/Settings',
  component: NotificationSettingsView,
  args: {
    mutedCategories: ['polls'],
    error: null,
    permissionNotice: null,
    isSignedIn: true,
    isOffline: false,
    cachedAt: FIXTURE_NOW - 120_000,
    onBack: noop,
    onChange: noop,
    onRetry: noop,
    onSignIn: noop,
  },
} satisfies Meta<typeof NotificationSettingsView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Loaded: Story = {};
export const Loading: Story = { args: { mutedCategories: undefined } };
export const Failed: Story = { args: { ...Loading.args, error: new ApiError('timeout') } };
export const Offline: Story = { args: { isOffline: true } };
export const SignedOut: Story = { args: { isSignedIn: false } };
export const PermissionDenied: Story = {
  args: { permissionNotice: { permission: 'denied', onEnable: noop } },
};
