/** Draws notifications as banners on the page. The permission and the push token are kept in localStorage. */
import type { NotificationPermission, SystemNotification, SystemNotifications } from '@/device/notifications';
import type { PushGateway } from '@/device/pushGateway';
import { floatingShadow, fontFamilies, lightColors } from '@/theme';

import { createFakeNotifications } from '../device/fakeNotifications';

const PERMISSION_KEY = 'preview.notificationPermission';
const PUSH_TOKEN_KEY = 'preview.pushToken';
const BANNER_DURATION_MS = 8_000;

function showBanner({ title, body }: SystemNotification, onClick: () => void): void {
  const banner = document.createElement('button');
  banner.ariaLabel = `System notification: ${title}`;
  banner.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 1; padding: 14px 16px; border: 0;
    border-radius: 20px; background: ${lightColors.card}; color: ${lightColors.text}; text-align: left;
    box-shadow: ${floatingShadow}; font: 14px/20px ${fontFamilies.regular}; width: calc(100% - 16px)`;
  const heading = Object.assign(document.createElement('div'), { textContent: title });
  heading.style.fontFamily = fontFamilies.bold;
  banner.append(heading, body);
  banner.onclick = () => {
    banner.remove();
    onClick();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function createBrowserNotifications(): {
  notifications: SystemNotifications;
  pushGateway: PushGateway;
} {
  const fake = createFakeNotifications();
  return {
    notifications: {
      ...fake,
      getPermission: async () =>
        (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission,
      async requestPermission() {
        localStorage.setItem(PERMISSION_KEY, 'granted');
        return 'granted';
      },
    },
    pushGateway: {
      async registerToken() {
        const token = localStorage.getItem(PUSH_TOKEN_KEY) ?? Math.random().toString(16).slice(2);
        localStorage.setItem(PUSH_TOKEN_KEY, token);
        return { platform: 'ios', token };
      },
      unregisterToken: async () => localStorage.removeItem(PUSH_TOKEN_KEY),
      deliverNotification: async notification =>
        showBanner(notification, () => fake.tapNotification(notification.data)),
    },
  };
}
