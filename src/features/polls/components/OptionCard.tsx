import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import type { Location, MeetUpItem, OfferSnapshot, Poll, PollOption } from '@/api/schema';
import { Badge, Button, Card, Column, ProgressBar, Row, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatPrice } from '@/i18n/money';
import { DETAIL_SEPARATOR } from '@/i18n/text';
import { createStyles, spacing } from '@/theme';

import { describeItemSearch, formatItemLabel } from '../describePoll';
import { MeetUpSummary, SnapshotSummary } from './ItemSummary';
import { VoterAvatars } from './VoterAvatars';

export interface OptionActions {
  /** The option whose vote or quote is in progress. */
  pendingOptionId: string | null;
  isOffline: boolean;
  onVote: (optionId: string) => void;
  onBook: (optionId: string, snapshot: OfferSnapshot) => void;
  onOpenOffer: (snapshot: OfferSnapshot) => void;
  onOpenFlights: (item: MeetUpItem, origin: Location) => void;
}

interface OptionCardProps extends OptionActions {
  poll: Poll;
  option: PollOption;
  showsSearch: boolean;
}

export function OptionCard(props: OptionCardProps) {
  const { poll, option } = props;
  const { item } = option;
  const { t } = useTranslation('polls');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const ResultLayout = hasLargeText ? Column : Row;
  const isVoted = option.id === poll.votedOptionId;
  return (
    <Card
      testID="poll-option"
      style={[styles.card, isVoted && !poll.isClosed && styles.voted, option.isWinner && styles.winner]}
    >
      {poll.isClosed && (option.isWinner || isVoted) && (
        <Row gap="sm" wrap>
          {option.isWinner && (
            <Badge
              icon={Trophy}
              tone="success"
              label={t(poll.winnerCount > 1 ? 'result.tied' : 'result.winner')}
            />
          )}
          {isVoted && <Badge icon={Check} tone="accent" label={t('yourVote')} />}
        </Row>
      )}
      {props.showsSearch && (
        <Text variant="caption" weight="semibold" color="secondary">
          {describeItemSearch(item)}
        </Text>
      )}
      {item.kind === 'meetUp' ? (
        <MeetUpSummary
          item={item}
          onOriginPress={option.isWinner ? origin => props.onOpenFlights(item, origin) : undefined}
        />
      ) : (
        <Touchable label={formatItemLabel(item)} onPress={() => props.onOpenOffer(item.snapshot)}>
          <SnapshotSummary snapshot={item.snapshot} />
        </Touchable>
      )}
      <ProgressBar
        label={t('voteShare')}
        fraction={option.voteCount / (poll.voteCount || 1)}
        style={styles.bar}
      />
      <ResultLayout gap="sm">
        <Column fill={!hasLargeText}>
          <Row gap="xs" wrap>
            <Text variant="headline" isTabular>
              {formatPrice(option.price, option.currency)}
            </Text>
            <VoterAvatars names={option.voterNames} />
          </Row>
          <Text variant="caption" color="caption" aria-live="polite">
            <Text variant="caption" weight="semibold" color="secondary">
              {t('voteCount', { count: option.voteCount })}
            </Text>
            {option.voteCount > 0 && DETAIL_SEPARATOR}
            {option.voterNames.map(name => name || t('unnamedVoter')).join(', ')}
          </Text>
        </Column>
        <OptionButton {...props} />
      </ResultLayout>
    </Card>
  );
}

function OptionButton({ poll, option: { id, item, isWinner }, ...actions }: OptionCardProps) {
  const { t } = useTranslation('polls');
  const state = { isLoading: id === actions.pendingOptionId, disabled: actions.isOffline };
  if (poll.isClosed) {
    // A sole winner is booked from the screen's footer.
    return isWinner && poll.winnerCount > 1 && item.kind !== 'meetUp' ? (
      <Button
        {...state}
        size="medium"
        label={t('book.option')}
        onPress={() => actions.onBook(id, item.snapshot)}
      />
    ) : null;
  }
  const isVoted = id === poll.votedOptionId;
  return (
    <Button
      {...state}
      size="medium"
      variant={isVoted ? 'primary' : 'secondary'}
      icon={isVoted ? Check : undefined}
      label={t(isVoted ? 'yourVote' : 'vote')}
      onPress={() => actions.onVote(id)}
    />
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: 10, paddingVertical: spacing.md },
  voted: { borderColor: colors.accent },
  winner: { borderColor: colors.success },
  bar: { height: 6, backgroundColor: colors.border },
}));
