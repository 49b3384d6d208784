import { useMemo, useState } from 'react';

import { useIsOffline } from '@/api/connectivity';
import { MINUTE_MS } from '@/api/queryClient';
import type { Notification } from '@/api/schema';
import { useIsSignedIn } from '@/api/session';
import { showErrorToast } from '@/components/common';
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
  const markRead = useMarkRead();
  const now = useNow(MINUTE_MS);
  const permissionNotice = usePermissionNotice();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pages = inbox.data?.pages;
  const rows = useMemo(() => {
    const notifications = pages?.flatMap(page => page.notifications);
    return notifications && buildInboxRows(notifications, now);
  }, [pages, now]);

  async function refreshInbox() {
    setIsRefreshing(true);
    const { isRefetchError, error } = await inbox.refetch();
    setIsRefreshing(false);
    if (isRefetchError) {
      showErrorToast(error);
    }
  }

  function openNotification({ id, isRead, target }: Notification) {
    if (!isRead) {
      markRead.mutate(id);
    }
    openTarget(target.type, target.id);
  }

  return (
    <InboxView
      rows={rows}
      unreadCount={pages?.[0].unreadCount ?? 0}
      error={inbox.error}
      nextPageStatus={getNextPageStatus(inbox)}
      permissionNotice={permissionNotice}
      isSignedIn={isSignedIn}
      isOffline={isOffline}
      isRefreshing={isRefreshing}
      cachedAt={inbox.dataUpdatedAt}
      onBack={navigation.goBack}
      onRefresh={refreshInbox}
      onLoadMore={() => inbox.hasNextPage && inbox.fetchNextPage()}
      onOpen={openNotification}
      onMarkAllRead={() => markRead.mutate(null, { onError: showErrorToast })}
      onOpenSettings={() => navigation.navigate('NotificationSettings')}
      onFollowFlight={() => navigation.popTo('Tabs', { screen: 'FlightStatus' })}
      onSignIn={() => navigation.navigate('SignIn')}
    />
  );
}
