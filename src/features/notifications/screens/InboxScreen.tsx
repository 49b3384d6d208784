import { useMemo } from 'react';

import { MINUTE_MS } from '@/api/queryClient';
import type { Notification } from '@/api/schema';
import { showErrorToast } from '@/components/common';
import { useLoadState } from '@/hooks/useLoadState';
import { useNow } from '@/hooks/useNow';
import type { RootScreenProps } from '@/navigation/routes';

import { usePermissionNotice } from '../components/PermissionNotice';
import { useInbox, useMarkRead } from '../hooks/useInbox';
import { buildInboxRows } from '../inboxRows';
import { openTarget } from '../targets';
import { InboxView, type InboxViewProps } from './InboxScreen.view';

function getNextPageStatus(inbox: ReturnType<typeof useInbox>): InboxViewProps['nextPageStatus'] {
  if (inbox.isFetchingNextPage) {
    return 'loading';
  }
  return inbox.isFetchNextPageError ? 'failed' : 'idle';
}

export function InboxScreen({ navigation }: RootScreenProps<'Inbox'>) {
  const inbox = useInbox();
  const [data, loadState] = useLoadState(inbox);
  const markRead = useMarkRead();
  const now = useNow(MINUTE_MS);
  const permissionNotice = usePermissionNotice();
  const pages = data?.pages;
  const rows = useMemo(() => {
    const notifications = pages?.flatMap(page => page.notifications);
    return notifications && buildInboxRows(notifications, now);
  }, [pages, now]);

  function openNotification({ id, isRead, target }: Notification) {
    if (!isRead) {
      markRead.mutate(id);
    }
    openTarget(target.type, target.id);
  }

  return (
    <InboxView
      {...loadState}
      rows={rows}
      unreadCount={pages?.[0].unreadCount ?? 0}
      nextPageStatus={getNextPageStatus(inbox)}
      permissionNotice={permissionNotice}
      onBack={navigation.goBack}
      onLoadMore={() => inbox.hasNextPage && inbox.fetchNextPage()}
      onOpen={openNotification}
      onMarkAllRead={() => markRead.mutate(null, { onError: showErrorToast })}
      onOpenSettings={() => navigation.navigate('NotificationSettings')}
      onFollowFlight={() => navigation.popTo('Tabs', { screen: 'FlightStatus' })}
      onSignIn={() => navigation.navigate('SignIn')}
    />
  );
}
