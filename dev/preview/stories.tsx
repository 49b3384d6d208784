/** Lists the stories at `/stories`, and renders one at `/stories#id`. `?clock=12&fontScale=2` set the device. */
// Stories build translated values when their modules load.
import '@/i18n';

import { useSyncExternalStore } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { listModuleStories, StoryFrame } from '../stories/StoryFrame';
import { createBrowserServices } from './browserServices';
import { emulateFontScale } from './fontScale';
import { mountComponent } from './mount';

declare const require: {
  context(
    directory: string,
    isRecursive: boolean,
    filter: RegExp,
  ): { keys(): string[]; (key: string): unknown };
};

const PHONE_INSETS = { top: 44, bottom: 28, left: 0, right: 0 };

const storyModules = require.context('../../src', true, /\.stories\.tsx$/);
const stories = storyModules.keys().flatMap(key => listModuleStories(storyModules(key)));
const parameters = new URLSearchParams(location.search);
const services = {
  ...createBrowserServices(),
  regionalSettings: { locale: 'en-US', uses24HourClock: parameters.get('clock') !== '12' },
};

function subscribeToHash(onChange: () => void) {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

function StoryBrowser() {
  const hash = useSyncExternalStore(subscribeToHash, () => location.hash);
  const story = stories.find(({ id }) => `#${id}` === hash);
  if (!story) {
    return (
      <ul id="story-list">
        {stories.map(({ id }) => (
          <li key={id}>
            <a href={`#${id}`}>{id}</a>
          </li>
        ))}
      </ul>
    );
  }
  return (
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <StoryFrame key={story.id} story={story} services={services} />
    </SafeAreaInsetsContext>
  );
}

if (parameters.has('fontScale')) {
  emulateFontScale(Number(parameters.get('fontScale')));
}
mountComponent(StoryBrowser);
