import { View } from 'react-native';

import type { DeviceServices, GradientProps, SecureStorage } from '@/device/services';

import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { createFakeBackgroundScheduler } from './fakeBackgroundScheduler';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeClipboard } from './fakeClipboard';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeGeolocation } from './fakeGeolocation';
import { createFakeLinks } from './fakeLinks';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePushGateway } from './fakePushGateway';
import { createFakeShare } from './fakeShare';
import { FakeWebPage } from './FakeWebPage';
import { createFakeWidgets } from './fakeWidgets';

export function createFakeSecureStorage(initialItems: Record<string, string> = {}): SecureStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

function FakeGradient({ style, children }: GradientProps) {
  return <View style={style}>{children}</View>;
}

/** In-memory device services for Jest and stories. The browser preview replaces those that a browser has. */
export function createFakeServices() {
  return {
    secureStorage: createFakeSecureStorage(),
    regionalSettings: { locale: 'en-US', uses24HourClock: true as boolean },
    DateTimePicker: FakeDateTimePicker,
    appleSignIn: createFakeAppleSignIn(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    calendar: createFakeCalendar(),
    clipboard: createFakeClipboard(),
    geolocation: createFakeGeolocation(),
    links: createFakeLinks(),
    notifications: createFakeNotifications(),
    pushGateway: createFakePushGateway(),
    share: createFakeShare(),
    widgets: createFakeWidgets(),
    Gradient: FakeGradient,
    WebPage: FakeWebPage,
  } satisfies DeviceServices;
}
