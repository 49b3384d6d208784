import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api/errors';
import type { Poll } from '@/api/schema';
import {
  ErrorCard,
  Notice,
  OfflineBanner,
  Screen,
  ScreenBody,
  ScreenFooter,
  StackHeader,
  StateCard,
} from '@/components/common';
import { Button, IconButton, Row, Text, TextButton } from '@/components/ui';
import type { LoadState } from '@/hooks/useLoadState';

import { OptionCard, type OptionActions } from '../components/OptionCard';
import { OptionsSkeleton } from '../components/OptionsSkeleton';
import { PollHeading } from '../components/PollHeading';
import { describeCommonSearch, describeResult, findSoleWinner } from '../describePoll';
import { styles } from './PollScreen.styles';

interface PollScreenViewProps extends LoadState, OptionActions {
  poll?: Poll;
  isNameMissing: boolean;
  onShare: (poll: Poll) => void;
  onClosePoll: () => void;
  onDelete: () => void;
  onAddName: () => void;
  onSignIn: () => void;
  onBack: () => void;
}

type LoadedProps = PollScreenViewProps & { poll: Poll };

export function PollScreenView(props: PollScreenViewProps) {
  const { t } = useTranslation('polls');
  const { poll } = props;
  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={poll?.isClosed ? t('closed') : undefined}
        onBack={props.onBack}
        actions={poll && <IconButton icon={Share} label={t('share')} onPress={() => props.onShare(poll)} />}
      />
      {props.isOffline && poll && <OfflineBanner cachedAt={props.cachedAt} />}
      <ScreenBody isRefreshing={props.isRefreshing} onRefresh={props.onRefresh}>
        {poll ? <LoadedPoll {...props} poll={poll} /> : <MissingPoll {...props} />}
      </ScreenBody>
      {poll &&
        (poll.isClosed ? <WinnerFooter {...props} poll={poll} /> : <InviteFooter {...props} poll={poll} />)}
    </Screen>
  );
}

function MissingPoll({ error, onRefresh, onBack }: PollScreenViewProps) {
  const { t } = useTranslation(['polls', 'common']);
  if (!error) {
    return <OptionsSkeleton />;
  }
  if (!isNotFoundError(error)) {
    return <ErrorCard error={error} onRetry={onRefresh} />;
  }
  const action = { label: t('common:close'), onPress: onBack };
  return <StateCard icon={Unlink} title={t('missing')} message={error.message} action={action} />;
}

function LoadedPoll(props: LoadedProps) {
  const { t } = useTranslation(['polls', 'common']);
  const { poll } = props;
  const commonSearch = describeCommonSearch(poll);
  const options = [...poll.options].sort((first, second) => Number(second.isWinner) - Number(first.isWinner));
  return (
    <>
      <PollHeading poll={poll} commonSearch={commonSearch} isOffline={props.isOffline} />
      {poll.isClosed && (
        <Notice
          icon={poll.winnerCount === 1 ? Trophy : Scale}
          tone={poll.winnerCount === 1 ? 'success' : 'warning'}
          message={describeResult(poll)}
        />
      )}
      {props.isNameMissing && (poll.isOwner || poll.votedOptionId !== null) && (
        <Notice
          icon={UserRound}
          message={t('name.message')}
          action={{ label: t('name.action'), onPress: props.onAddName }}
        />
      )}
      {options.map(option => (
        <OptionCard key={option.id} {...props} option={option} showsSearch={commonSearch === null} />
      ))}
      {poll.hiddenOptionCount > 0 && (
        <Notice
          icon={Lock}
          tone="accent"
          message={t('hiddenOptions', { count: poll.hiddenOptionCount })}
          action={{ label: t('common:signIn'), onPress: props.onSignIn }}
        />
      )}
      <Text variant="caption" color="caption" align="center">
        {t('priceNote')}
      </Text>
      {poll.isOwner && <TextButton color="danger" label={t('delete.action')} onPress={props.onDelete} />}
    </>
  );
}

function InviteFooter({ poll, isOffline, onClosePoll, onShare }: LoadedProps) {
  const { t } = useTranslation('polls');
  return (
    <ScreenFooter>
      <Row gap="sm" align="stretch">
        {poll.isOwner && (
          <Button
            variant="secondary"
            label={t('close.action')}
            isCompact
            disabled={isOffline}
            onPress={onClosePoll}
            style={styles.footerButton}
          />
        )}
        <Button label={t('invite')} isCompact onPress={() => onShare(poll)} style={styles.footerButton} />
      </Row>
    </ScreenFooter>
  );
}

function WinnerFooter({ poll, pendingOptionId, isOffline, onBook }: LoadedProps) {
  const { t } = useTranslation('polls');
  const winner = findSoleWinner(poll);
  if (!winner || winner.item.kind === 'meetUp') {
    return null;
  }
  const { snapshot } = winner.item;
  return (
    <ScreenFooter>
      <Button
        label={t('book.winner')}
        isLoading={pendingOptionId === winner.id}
        disabled={isOffline}
        onPress={() => onBook(winner.id, snapshot)}
      />
    </ScreenFooter>
  );
}
