import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { GMAIL } from '@dev/fixtures/mail';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { GmailScreenView } from './GmailScreen.view';

const meta = {
  title: 'Mail/Gmail',
  component: GmailScreenView,
  parameters: { isSignedIn: true },
  args: {
    ...LOADED_STATE,
    gmail: GMAIL,
    isConnecting: false,
    isSyncing: false,
    onConnect: noop,
    onSync: noop,
    onOpenMailList: noop,
    onDisconnect: noop,
    onBack: noop,
  },
} satisfies Meta<typeof GmailScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const NotConnected: Story = { args: { gmail: null } };
export const Denied: Story = {
  args: { gmail: null, errorMessage: "Gmail wasn't connected, because access wasn't allowed." },
};
export const Importing: Story = {
  args: { gmail: { ...GMAIL, state: 'importing', readCount: 26, syncedAt: null } },
};
export const Connected: Story = {};
export const Delayed: Story = { args: { gmail: { ...GMAIL, state: 'delayed' } } };
export const NeedsReconnect: Story = { args: { gmail: { ...GMAIL, state: 'needsReconnect' } } };
export const Offline: Story = { args: { isOffline: true } };
export const Loading: Story = { args: { gmail: undefined } };
export const Failed: Story = { args: { gmail: undefined, error: new ApiError('timeout') } };
