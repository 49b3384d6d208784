import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Notification } from '@/api/schema';
import {
  ErrorCard,
  Notice,
  OfflineBanner,
  Screen,
  ScreenBody,
  StackHeader,
  StateCard,
} from '@/components/common';
import { IconButton } from '@/components/ui';
import { SignedOutCard } from '@/features/auth';
import type { LoadState } from '@/hooks/useLoadState';
import { spacing } from '@/theme';

import { InboxSkeleton } from '../components/InboxSkeleton';
import { NotificationRow } from '../components/NotificationRow';
import { PermissionNotice, type PermissionNoticeProps } from '../components/PermissionNotice';
import type { InboxRow } from '../inboxRows';

export interface InboxViewProps extends LoadState {
  /** Undefined until the first page has loaded. */
  rows?: InboxRow[];
  unreadCount: number;
  nextPageStatus: 'idle' | 'loading' | 'failed';
  permissionNotice: PermissionNoticeProps | null;
  onBack: () => void;
  onLoadMore: () => void;
  onOpen: (notification: Notification) => void;
  onMarkAllRead: () => void;
  onOpenSettings: () => void;
  onFollowFlight: () => void;
  onSignIn: () => void;
}

function InboxState({ rows, error, isSignedIn, onRefresh, onFollowFlight, onSignIn }: InboxViewProps) {
  const { t } = useTranslation('notifications');
  if (!isSignedIn) {
    return (
      <SignedOutCard
        icon={Inbox}
        title={t('signedOut.title')}
        message={t('signedOut.message')}
        onSignIn={onSignIn}
      />
    );
  }
  if (!rows) {
    return error ? <ErrorCard error={error} onRetry={onRefresh} /> : <InboxSkeleton rowCount={5} />;
  }
  return (
    <StateCard
      icon={Inbox}
      title={t('inbox.empty.title')}
      message={t('inbox.empty.message')}
      action={{ label: t('inbox.empty.action'), onPress: onFollowFlight }}
    />
  );
}

function InboxList(props: InboxViewProps) {
  const { permissionNotice, nextPageStatus, onLoadMore, onOpen } = props;
  const { t } = useTranslation(['notifications', 'common']);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <FlashList
      testID="inbox-list"
      data={props.rows}
      keyExtractor={row => row.notification.id}
      renderItem={({ item }) => <NotificationRow row={item} onPress={() => onOpen(item.notification)} />}
      // Otherwise a notification that arrives would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      refreshing={props.isRefreshing}
      onRefresh={props.onRefresh}
      onEndReached={nextPageStatus === 'idle' ? onLoadMore : undefined}
      ListHeaderComponent={
        permissionNotice && (
          <View style={styles.block}>
            <PermissionNotice {...permissionNotice} />
          </View>
        )
      }
      ListFooterComponent={
        <View style={[styles.block, { paddingBottom }]}>
          {nextPageStatus === 'loading' && <InboxSkeleton rowCount={1} />}
          {nextPageStatus === 'failed' && (
            <Notice
              icon={CircleAlert}
              message={t('inbox.loadMoreFailed')}
              action={{ label: t('common:retry'), onPress: onLoadMore }}
            />
          )}
        </View>
      }
    />
  );
}

export function InboxView(props: InboxViewProps) {
  const { rows, permissionNotice, isSignedIn } = props;
  const { t } = useTranslation('notifications');
  const hasUnread = isSignedIn && props.unreadCount > 0;
  return (
    <Screen>
      <StackHeader
        title={t('inbox.title')}
        subtitle={hasUnread ? t('inbox.unreadCount', { count: props.unreadCount }) : undefined}
        onBack={props.onBack}
        actions={
          <>
            {hasUnread && (
              <IconButton icon={CheckCheck} label={t('inbox.markAllRead')} onPress={props.onMarkAllRead} />
            )}
            {isSignedIn && (
              <IconButton icon={Settings} label={t('inbox.openSettings')} onPress={props.onOpenSettings} />
            )}
          </>
        }
      />
      {props.isOffline && rows && <OfflineBanner cachedAt={props.cachedAt} />}
      {isSignedIn && rows?.length ? (
        <InboxList {...props} />
      ) : (
        <ScreenBody>
          {isSignedIn && rows && permissionNotice && <PermissionNotice {...permissionNotice} />}
          <InboxState {...props} />
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  block: { paddingTop: spacing.md },
});
