import type { Meta, StoryObj } from '@storybook/react';

import { neverRespond } from '@dev/api/handlers';
import { noop } from '@dev/stories/noop';

import { SenderFormScreenView } from './SenderFormScreen.view';

const meta = {
  title: 'Mail/Sender',
  component: SenderFormScreenView,
  parameters: { isSignedIn: true },
  args: {
    email: '',
    isCodeSent: false,
    onRequestCode: neverRespond,
    onSubmitCode: neverRespond,
    onChangeEmail: noop,
    onBack: noop,
  },
} satisfies Meta<typeof SenderFormScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Address: Story = {};
export const Code: Story = { args: { email: 'maya@work.example.org', isCodeSent: true } };
