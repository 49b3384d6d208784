import type { Meta, StoryObj } from '@storybook/react';

import { noop } from '@dev/stories/noop';

import credits from '../credits.json';
import { CreditsScreenView } from './CreditsScreen.view';

const meta = {
  title: 'Credits',
  component: CreditsScreenView,
  args: { ...credits, onBack: noop },
} satisfies Meta<typeof CreditsScreenView>;
export default meta;

export const List: StoryObj<typeof meta> = {};
