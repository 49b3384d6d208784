import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { importedMail, unrecognizedMail } from '@dev/fixtures/mail';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { MailDetailScreenView } from './MailDetailScreen.view';

const meta = {
  title: 'Mail/Detail',
  component: MailDetailScreenView,
  parameters: { isSignedIn: true },
  args: {
    ...LOADED_STATE,
    mail: unrecognizedMail,
    onEnterBooking: noop,
    onOpenTrip: noop,
    onDelete: noop,
    onBack: noop,
  },
} satisfies Meta<typeof MailDetailScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Unrecognized: Story = {};
export const NothingFound: Story = {
  args: { mail: { ...importedMail, parseState: 'unrecognized', subject: '', tripId: null } },
};
export const Imported: Story = { args: { mail: importedMail } };
export const Deleted: Story = {
  args: { mail: undefined, error: new ApiError('response', 404, { code: 'not_found' }) },
};
export const Offline: Story = { args: { isOffline: true } };
export const Loading: Story = { args: { mail: undefined } };
export const Failed: Story = { args: { mail: undefined, error: new ApiError('timeout') } };
