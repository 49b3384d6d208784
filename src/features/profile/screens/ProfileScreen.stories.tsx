import type { Meta, StoryObj } from '@storybook/react';
import type { ReactNode } from 'react';

import { neverRespond } from '@dev/api/handlers';
import { ACCOUNT } from '@dev/fixtures/account';
import { noop } from '@dev/stories/noop';

import { DeleteAccountDialog, SignOutDialog } from '../components/AccountDialogs';
import { CurrencyPopup } from '../components/CurrencyPopup';
import { NamePopup } from '../components/NamePopup';
import { ProfileScreenView } from './ProfileScreen.view';

const meta = {
  title: 'Profile',
  component: ProfileScreenView,
  parameters: { tab: 'Profile', isSignedIn: true },
  args: {
    account: ACCOUNT,
    isSignedIn: true,
    isOffline: false,
    currency: 'USD',
    travellerCount: 2,
    isExporting: false,
    onOpenScreen: noop,
    onEditName: noop,
    onChooseCurrency: noop,
    onOpenPrivacyPolicy: noop,
    onExport: noop,
    onSignOut: noop,
    onDeleteAccount: noop,
  },
} satisfies Meta<typeof ProfileScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

function buildModalStory(modal: ReactNode): Story {
  return {
    render: args => (
      <>
        <ProfileScreenView {...args} />
        {modal}
      </>
    ),
  };
}

export const SignedIn: Story = {};

export const Guest: Story = { args: { account: null, isSignedIn: false } };

export const NewAccount: Story = {
  args: {
    account: { ...ACCOUNT, displayName: '', email: 'k7x2m9qw4t@privaterelay.appleid.com' },
    travellerCount: 0,
  },
};

export const SessionExpired: Story = { args: { isSignedIn: false } };

export const Offline: Story = { args: { isOffline: true } };

export const Exporting: Story = { args: { isExporting: true } };

export const Name = buildModalStory(
  <NamePopup isOpen initialName={ACCOUNT.displayName} onSave={neverRespond} onClose={noop} />,
);

export const Currency = buildModalStory(<CurrencyPopup isOpen value="USD" onSelect={noop} onClose={noop} />);

export const SignOut = buildModalStory(<SignOutDialog isOpen onConfirm={noop} onClose={noop} />);

export const DeleteAccount = buildModalStory(
  <DeleteAccountDialog isOpen isDeleting={false} error={null} onConfirm={noop} onClose={noop} />,
);
