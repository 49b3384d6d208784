import { View, type ViewStyle } from 'react-native';

import type { DeviceServices, GradientProps } from '@/device/services';

import { createFakeLinks } from '../device/fakeLinks';
import { createFakeServices } from '../device/fakeServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserGeolocation } from './browserGeolocation';
import { createBrowserNotifications } from './browserNotifications';
import { browserClipboard, browserShare } from './browserSharing';
import { browserWidgets } from './browserWidgets';

function BrowserGradient({ colors, direction, style, children }: GradientProps) {
  const backgroundImage = `linear-gradient(to ${direction === 'horizontal' ? 'right' : 'bottom'}, ${colors.join(', ')})`;
  return <View style={[{ backgroundImage } as ViewStyle, style]}>{children}</View>;
}

export function createBrowserServices(): DeviceServices {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    ...createFakeServices(),
    ...createBrowserNotifications(),
    secureStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    regionalSettings: { locale: new Intl.Locale(locale).baseName, uses24HourClock: !hour12 },
    DateTimePicker: BrowserDateTimePicker,
    clipboard: browserClipboard,
    geolocation: browserGeolocation,
    links: createFakeLinks(new URLSearchParams(location.search).get('link')),
    share: browserShare,
    widgets: browserWidgets,
    Gradient: BrowserGradient,
  };
}
