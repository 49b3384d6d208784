import type { Meta, StoryObj } from '@storybook/react';

import { FakeWebPage } from '@dev/device/FakeWebPage';
import { noop } from '@dev/stories/noop';

import { ProviderSiteScreenView } from './ProviderSiteScreen.view';

const url = 'https://farefinch.example/offers/1';

const meta = {
  title: 'Provider site',
  component: ProviderSiteScreenView,
  args: {
    providerName: 'Farefinch',
    url,
    state: 'loaded',
    children: <FakeWebPage url={url} onLoad={noop} onError={noop} />,
    onRetry: noop,
    onBack: noop,
  },
} satisfies Meta<typeof ProviderSiteScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Loaded: Story = {};
export const Loading: Story = { args: { state: 'loading' } };
export const Failed: Story = { args: { state: 'failed' } };
