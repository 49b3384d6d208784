import { t } from 'i18next';
import { View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { createStyles, spacing } from '@/theme';

const GRADES = [
  { minRating: 9, name: 'superb' },
  { minRating: 8.5, name: 'excellent' },
  { minRating: 8, name: 'veryGood' },
  { minRating: 7, name: 'good' },
] as const;

export function formatRatingLabel(rating: number | null): string | undefined {
  return rating === null ? undefined : t('offers:rating.label', { rating: rating.toFixed(1) });
}

export function RatingBadge({ rating, hasGrade }: { rating: number | null; hasGrade?: boolean }) {
  const styles = useStyles();
  if (rating === null) {
    return null;
  }
  const grade = GRADES.find(({ minRating }) => rating >= minRating);
  return (
    <Row accessible aria-label={formatRatingLabel(rating)} style={styles.row}>
      {hasGrade && grade && (
        <Text variant="caption" color="caption" isCompact>
          {t(`offers:rating.${grade.name}`)}
        </Text>
      )}
      <View style={[styles.score, !grade && styles.lowScore]}>
        <Text weight="bold" color="onFill" isTabular isCompact>
          {rating.toFixed(1)}
        </Text>
      </View>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  row: { gap: 6 },
  score: {
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: spacing.sm,
    backgroundColor: colors.accentFill,
  },
  lowScore: { backgroundColor: colors.neutralFill },
}));
