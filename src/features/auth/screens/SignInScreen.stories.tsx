import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { neverRespond } from '@dev/api/handlers';
import { noop } from '@dev/stories/noop';

import { SignInScreenView } from './SignInScreen.view';

const meta = {
  title: 'Sign In',
  component: SignInScreenView,
  args: {
    email: '',
    isCodeSent: false,
    isSessionExpired: false,
    isAppleSupported: true,
    isApplePending: false,
    appleError: null,
    onApplePress: noop,
    onRequestCode: neverRespond,
    onSubmitCode: neverRespond,
    onChangeEmail: noop,
    onBack: noop,
  },
} satisfies Meta<typeof SignInScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Start: Story = {};

export const WithoutApple: Story = { args: { isAppleSupported: false } };

export const ApplePending: Story = { args: { isApplePending: true } };

export const Offline: Story = { args: { appleError: new ApiError('offline') } };

export const Code: Story = { args: { email: 'maya@example.com', isCodeSent: true } };

export const SessionExpired: Story = { args: { email: 'maya@example.com', isSessionExpired: true } };
