/** Starts index.js with the real adapters. Only the libraries that load a native module are replaced. */
import { render, screen, userEvent } from '@testing-library/react-native';
import axios, { type AxiosAdapter } from 'axios';
import { AppRegistry, Linking, NativeModules, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { createInMemoryApi } from '../api/inMemoryApi';
import { pressAndSettle, requestSignInCode } from './accountActions';

jest.mock('@invertase/react-native-apple-authentication', () => ({ appleAuth: { isSupported: false } }));
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  __esModule: true,
  default: {
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({ authorizationStatus: -1, android: {} }),
    getTriggerNotificationIds: async () => [],
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/push-notification-ios', () => ({}));
jest.mock('expo', () => ({ requireNativeModule: () => ({ saveSnapshot: async () => {} }) }));
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('expo-file-system', () => ({ Paths: {}, Directory: jest.fn() }));
jest.mock('react-native-background-fetch', () => ({ configure: jest.fn(), registerHeadlessTask: jest.fn() }));
jest.mock('react-native-keychain', () => ({ getGenericPassword: async () => false }));
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));

const API_URL = 'https://api.farewing.test';

/** Call this once per test file, because index.js runs only on its first import. */
export function describeReleaseEntry(platform: 'ios' | 'android', expectedHeadlessTasks: string[]): void {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const adapter = jest.fn(createInMemoryApi().connection.adapter as AxiosAdapter);

  function renderRootComponent() {
    const RootComponent = registerComponent.mock.lastCall![1]();
    render(<RootComponent />);
  }

  describe(`the release entry on ${platform}`, () => {
    beforeAll(() => {
      jest.replaceProperty(Platform, 'OS', platform);
      jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
      require('node:process').env.EXPO_PUBLIC_API_URL = API_URL;
      NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
      axios.defaults.adapter = adapter;
      require('../../index');
    });

    it('registers the component that the native projects start', () => {
      expect(registerComponent).toHaveBeenCalledWith('Farewing', expect.any(Function));
    });

    it('registers the background tasks without rendering', () => {
      expect(BackgroundFetch.registerHeadlessTask).toHaveBeenCalledTimes(1);
      expect(registerHeadlessTask.mock.calls.map(([name]) => name)).toEqual(expectedHeadlessTasks);
    });

    it('opens on the Search tab without the sample-data label', async () => {
      renderRootComponent();

      expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
      expect(screen.queryByText('Sample data')).toBeNull();
    });

    it('sends requests to the configured address', async () => {
      renderRootComponent();

      await userEvent.press(await screen.findByRole('tab', { name: 'Trips' }));
      await pressAndSettle('Sign in');
      await requestSignInCode();

      expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ baseURL: API_URL, method: 'post' }));
    });
  });
}
