import { composeStories } from '@storybook/react';
import { useState, type ComponentType } from 'react';

import { AppProviders } from '@/AppProviders';
import { Screen } from '@/components/common';
import type { DeviceServices } from '@/device/services';
import type { TabName } from '@/navigation/routes';
import { TabBar } from '@/navigation/TabBar';

import type { Handlers } from '../api/handlers';
import { createInMemoryApi } from '../api/inMemoryApi';
import { createFakeSecureStorage } from '../device/fakeServices';
import { buildSessionItems } from '../fixtures/account';
import { noop } from './noop';

/** The keys that a story's `parameters` can set. */
export interface StoryParameters {
  /** Draws the tab bar with this tab selected. */
  tab?: TabName;
  isSignedIn?: boolean;
  handlers?: Handlers;
}

export type ComposedStory = ComponentType & { id: string; parameters: StoryParameters };

export function listModuleStories(storiesModule: unknown): ComposedStory[] {
  return Object.values(composeStories(storiesModule as Parameters<typeof composeStories>[0]));
}

export function StoryFrame({ story: Story, services }: { story: ComposedStory; services: DeviceServices }) {
  const { tab, isSignedIn, handlers } = Story.parameters;
  const [api] = useState(() => createInMemoryApi(handlers));
  const [secureStorage] = useState(() =>
    createFakeSecureStorage(isSignedIn ? buildSessionItems('story-token') : {}),
  );
  return (
    <AppProviders services={{ ...services, secureStorage }} connection={api.connection}>
      <Screen>
        <Story />
        {tab && <TabBar selectedTab={tab} onSelect={noop} />}
      </Screen>
    </AppProviders>
  );
}
