import type { Meta, StoryObj } from '@storybook/react';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { ApiError } from '@/api/errors';
import { neverRespond } from '@dev/api/handlers';
import { CONFIRMATION, FORWARDING } from '@dev/fixtures/mail';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { AutomaticForwardingSheet } from '../components/AutomaticForwardingSheet';
import { MailActionDialog } from '../components/MailActionDialog';
import { ForwardingScreenView } from './ForwardingScreen.view';

const meta = {
  title: 'Mail/Forwarding',
  component: ForwardingScreenView,
  parameters: { isSignedIn: true },
  args: {
    ...LOADED_STATE,
    forwarding: FORWARDING,
    onAddSender: noop,
    onRemoveSender: noop,
    onOpenUrl: noop,
    onDismissConfirmation: noop,
    onOpenMailList: noop,
    onShowAutomaticSteps: noop,
    onReplaceAddress: noop,
    onBack: noop,
  },
} satisfies Meta<typeof ForwardingScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Verified: Story = {};
export const NoSenders: Story = { args: { forwarding: { ...FORWARDING, senders: [] } } };
export const GmailConfirmation: Story = {
  args: { forwarding: { ...FORWARDING, confirmation: CONFIRMATION } },
};
export const AutomaticSteps: Story = {
  render: args => (
    <>
      <ForwardingScreenView {...args} />
      <AutomaticForwardingSheet isOpen onClose={noop} />
    </>
  ),
};
export const ReplaceAddress: Story = {
  render: args => (
    <>
      <ForwardingScreenView {...args} />
      <MailActionDialog
        isOpen
        icon={RefreshCw}
        textKey="forwarding.replace"
        sendRequest={neverRespond}
        onClose={noop}
      />
    </>
  ),
};
export const NotConfigured: Story = { args: { forwarding: null } };
export const SignedOut: Story = { args: { forwarding: undefined, isSignedIn: false } };
export const Offline: Story = { args: { isOffline: true } };
export const Loading: Story = { args: { forwarding: undefined } };
export const Failed: Story = { args: { forwarding: undefined, error: new ApiError('timeout') } };
