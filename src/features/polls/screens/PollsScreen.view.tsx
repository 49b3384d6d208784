import Users from 'lucide-react-native/icons/users';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { PollSummary } from '@/api/schema';
import {
  ErrorCard,
  OfflineBanner,
  RowCardsSkeleton,
  Screen,
  ScreenBody,
  StackHeader,
  StateCard,
} from '@/components/common';
import { Divider, IconTile, LinkRow, RowCard } from '@/components/ui';
import { SignedOutCard } from '@/features/auth';
import { SEARCH_KIND_ICONS } from '@/features/search';
import type { LoadState } from '@/hooks/useLoadState';
import { joinDetails } from '@/i18n/text';

import { formatOwner } from '../describePoll';

const ICONS_BY_KIND = { ...SEARCH_KIND_ICONS, meetUp: Users };

interface PollsScreenViewProps extends LoadState {
  polls?: PollSummary[];
  onOpenPoll: (token: string) => void;
  onSearch: () => void;
  onSignIn: () => void;
  onBack: () => void;
}

export function PollsScreenView(props: PollsScreenViewProps) {
  const { t } = useTranslation('polls');
  return (
    <Screen>
      <StackHeader title={t('list.title')} onBack={props.onBack} />
      {props.isOffline && props.polls && <OfflineBanner cachedAt={props.cachedAt} />}
      <ScreenBody
        isRefreshing={props.isRefreshing}
        onRefresh={props.isSignedIn ? props.onRefresh : undefined}
      >
        <PollGroups {...props} />
      </ScreenBody>
    </Screen>
  );
}

function PollGroups({
  polls,
  error,
  isSignedIn,
  onOpenPoll,
  onRefresh,
  onSearch,
  onSignIn,
}: PollsScreenViewProps) {
  const { t } = useTranslation('polls');
  if (!isSignedIn) {
    return (
      <SignedOutCard
        icon={Users}
        title={t('list.empty.title')}
        message={t('list.signedOut')}
        onSignIn={onSignIn}
      />
    );
  }
  if (!polls) {
    return error ? <ErrorCard error={error} onRetry={onRefresh} /> : <RowCardsSkeleton rowCounts={[3]} />;
  }
  if (polls.length === 0) {
    const action = { label: t('list.empty.action'), onPress: onSearch };
    return (
      <StateCard
        icon={Users}
        title={t('list.empty.title')}
        message={t('list.empty.message')}
        action={action}
      />
    );
  }
  return (
    <>
      <PollGroup title={t('open')} polls={polls.filter(poll => !poll.isClosed)} onOpenPoll={onOpenPoll} />
      <PollGroup title={t('closed')} polls={polls.filter(poll => poll.isClosed)} onOpenPoll={onOpenPoll} />
    </>
  );
}

interface PollGroupProps {
  title: string;
  polls: PollSummary[];
  onOpenPoll: (token: string) => void;
}

function PollGroup({ title, polls, onOpenPoll }: PollGroupProps) {
  const { t } = useTranslation('polls');
  if (polls.length === 0) {
    return null;
  }
  return (
    <RowCard title={title}>
      {polls.map((poll, index) => (
        <Fragment key={poll.token}>
          {index > 0 && <Divider />}
          <LinkRow
            leading={<IconTile icon={ICONS_BY_KIND[poll.kind]} tone={poll.isClosed ? 'neutral' : 'accent'} />}
            title={poll.title}
            subtitle={joinDetails(
              formatOwner(poll),
              t('optionCount', { count: poll.optionCount }),
              t('voteCount', { count: poll.voteCount }),
            )}
            onPress={() => onOpenPoll(poll.token)}
          />
        </Fragment>
      ))}
    </RowCard>
  );
}
