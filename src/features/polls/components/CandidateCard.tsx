import { Divider, Row, SelectionMark, Text, TouchableCard } from '@/components/ui';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { createStyles, spacing } from '@/theme';

import type { Candidate } from '../candidates';
import { formatItemLabel } from '../describePoll';
import { MeetUpSummary, SnapshotSummary } from './ItemSummary';

interface CandidateCardProps {
  candidate: Candidate;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function CandidateCard({
  candidate: { item, price, currency },
  isSelected,
  disabled,
  onPress,
}: CandidateCardProps) {
  const styles = useStyles();
  const priceText = formatPrice(price, currency);
  return (
    <TouchableCard
      role="checkbox"
      aria-checked={isSelected}
      label={joinDetails(priceText, formatItemLabel(item))}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {item.kind === 'meetUp' ? <MeetUpSummary item={item} /> : <SnapshotSummary snapshot={item.snapshot} />}
      <Divider />
      <Row gap="sm" justify="space-between">
        <Text variant="headline" isTabular>
          {priceText}
        </Text>
        <SelectionMark kind="checkbox" isSelected={isSelected} />
      </Row>
    </TouchableCard>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: 10, paddingVertical: spacing.md },
  selected: { borderColor: colors.accent },
}));
