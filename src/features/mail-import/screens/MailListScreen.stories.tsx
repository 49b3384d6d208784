import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { MAILS } from '@dev/fixtures/mail';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { MailListScreenView } from './MailListScreen.view';

const meta = {
  title: 'Mail/List',
  component: MailListScreenView,
  parameters: { isSignedIn: true },
  args: {
    ...LOADED_STATE,
    mails: MAILS,
    onOpenMail: noop,
    onShowAddress: noop,
    onBack: noop,
  },
} satisfies Meta<typeof MailListScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Received: Story = {};
export const Empty: Story = { args: { mails: [] } };
export const Offline: Story = { args: { isOffline: true } };
export const Loading: Story = { args: { mails: undefined } };
export const Failed: Story = { args: { mails: undefined, error: new ApiError('timeout') } };
