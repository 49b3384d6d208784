import { Badge, Column, Row, SelectionMark, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, spacing } from '@/theme';

interface PricedOptionProps {
  title: string;
  details: string;
  footnote?: string;
  price: string;
  dealLabel?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button with a price. */
export function PricedOption({
  title,
  details,
  footnote,
  price,
  dealLabel,
  isSelected,
  onPress,
}: PricedOptionProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const priceText = (
    <Text variant="title" isTabular>
      {price}
    </Text>
  );
  return (
    <Touchable
      label={joinDetails(title, price, dealLabel, details, footnote)}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <SelectionMark kind="radio" isSelected={isSelected} />
      <Column fill>
        <Row wrap style={styles.name}>
          <Text variant="value">{title}</Text>
          {dealLabel !== undefined && <Badge tone="deal" label={dealLabel} />}
        </Row>
        <Text variant="caption" color="caption">
          {details}
        </Text>
        {footnote !== undefined && (
          <Text variant="caption" weight="medium" color="secondary">
            {footnote}
          </Text>
        )}
        {hasLargeText && priceText}
      </Column>
      {!hasLargeText && priceText}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inset,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  name: { columnGap: spacing.sm },
}));
