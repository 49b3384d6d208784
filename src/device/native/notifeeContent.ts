import notifee, { AndroidImportance, AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import { lightColors } from '@/theme/colors';

import type { SystemNotification } from '../notifications';

/** On Android, notifee renders the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** Creates the channel of `notification` and returns the content to pass to notifee. */
export async function prepareContent({
  id,
  title,
  body,
  channel,
  data,
}: SystemNotification): Promise<Notification> {
  await notifee.createChannel({
    id: channel.id,
    name: channel.name,
    importance: channel.isUrgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: lightColors.accentFill,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      showTimestamp: true,
    },
    ios: { sound: 'default', threadId: data.targetId },
  };
}
