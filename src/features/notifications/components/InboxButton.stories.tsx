import { createNotificationHandlers } from '@dev/api/notificationHandlers';
import { buildNotification } from '@dev/fixtures/notifications';
import type { Meta, StoryObj } from '@storybook/react';

import { EnvironmentBadge, EnvironmentLabelContext, TabHeader, Wordmark } from '@/components/common';
import { AccountButton } from '@/features/auth';

import { InboxButton } from './InboxButton';

export default {
  title: 'Notifications/Button',
  render: () => (
    <EnvironmentLabelContext value="Sample data">
      <TabHeader
        title={<Wordmark />}
        actions={
          <>
            <EnvironmentBadge />
            <InboxButton />
            <AccountButton />
          </>
        }
      />
    </EnvironmentLabelContext>
  ),
} satisfies Meta;

function buildStory(unreadCount: number): StoryObj {
  const inbox = Array.from({ length: unreadCount }, (_, index) => buildNotification({}, index));
  return { parameters: { isSignedIn: true, handlers: createNotificationHandlers(inbox) } };
}

export const Unread = buildStory(2);
export const ManyUnread = buildStory(12);
