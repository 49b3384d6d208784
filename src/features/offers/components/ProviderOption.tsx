import { useTranslation } from 'react-i18next';

import type { Offer } from '@/api/schema';
import { Column, Row, SelectionMark, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatExactPrice, formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, spacing } from '@/theme';

import { DealBadge } from './DealBadge';

interface ProviderOptionProps {
  offer: Offer;
  providerName: string;
  terms: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ProviderOption({ offer, providerName, terms, isSelected, onPress }: ProviderOptionProps) {
  const { t } = useTranslation('offers');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const price = formatPrice(offer.price, offer.currency);
  const details = joinDetails(
    t(offer.bookableInApp ? 'detail.bookHere' : 'detail.opensSite'),
    terms,
    offer.chargeCurrency !== offer.currency &&
      t('detail.chargedAs', { price: formatExactPrice(offer.chargePrice, offer.chargeCurrency) }),
  );
  const priceText = (
    <Text variant="title" isTabular>
      {price}
    </Text>
  );
  return (
    <Touchable
      label={joinDetails(
        providerName,
        price,
        offer.dealType !== 'none' && t(`deals.${offer.dealType}`),
        details,
      )}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <SelectionMark kind="radio" isSelected={isSelected} />
      <Column fill>
        <Row wrap style={styles.name}>
          <Text variant="value">{providerName}</Text>
          <DealBadge offer={offer} />
        </Row>
        <Text variant="caption" color="caption">
          {details}
        </Text>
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
