import type { ComponentType, PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { RegionalSettings } from '@/i18n/regionalSettings';

import type { AppleSignIn } from './appleSignIn';
import type { BackgroundScheduler } from './backgroundScheduler';
import type { DeviceCalendar } from './calendar';
import type { Clipboard } from './clipboard';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Geolocation } from './geolocation';
import type { IncomingLinks } from './links';
import type { SystemNotifications } from './notifications';
import type { PushGateway } from './pushGateway';
import type { ShareSheet } from './share';
import type { WebPageProps } from './webPage';
import type { HomeScreenWidgets } from './widgets';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface GradientProps extends PropsWithChildren {
  colors: string[];
  direction: 'horizontal' | 'vertical';
  style?: StyleProp<ViewStyle>;
}

/** Everything that needs a native module. The entry point hands one implementation to `<App>`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  regionalSettings: RegionalSettings;
  appleSignIn: AppleSignIn;
  backgroundScheduler: BackgroundScheduler;
  calendar: DeviceCalendar;
  clipboard: Clipboard;
  geolocation: Geolocation;
  links: IncomingLinks;
  notifications: SystemNotifications;
  pushGateway: PushGateway;
  share: ShareSheet;
  widgets: HomeScreenWidgets;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Gradient: ComponentType<GradientProps>;
  WebPage: ComponentType<WebPageProps>;
}
