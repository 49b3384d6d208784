import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DestinationImage } from '@/components/map';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useDevice } from '@/device/DeviceContext';
import { formatDate, formatDateRange } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { createStyles, heroGradient, radius, size, spacing } from '@/theme';

import type { TripIdea } from './useTripIdeas';

interface IdeaCardProps {
  idea: TripIdea;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function IdeaCard({ idea: { destination, fare }, style, onPress }: IdeaCardProps) {
  const { t } = useTranslation('fares');
  const { Gradient } = useDevice();
  const styles = useStyles();
  const price = fare && t('fromPrice', { price: formatPrice(fare.price, fare.currency) });
  const dates = fare && formatDateRange(fare.departureDate, fare.returnDate);
  return (
    <Touchable
      label={joinDetails(t('ideas.planLabel', { city: destination.city }), dates, price)}
      onPress={onPress}
      style={[styles.card, style]}
    >
      <DestinationImage location={destination} style={StyleSheet.absoluteFill} />
      <Gradient colors={heroGradient} direction="vertical" style={styles.scrim} />
      <Row gap="sm" align="flex-end">
        <Column fill>
          <Text variant="caption" weight="medium" color="onFill" isCompact numberOfLines={2}>
            {fare
              ? t('ideas.cheapestIn', { month: formatDate(fare.departureDate, 'month') })
              : t('ideas.prompt')}
          </Text>
          <Text variant="display" color="onFill" isCompact numberOfLines={1} adjustsFontSizeToFit>
            {destination.city}
          </Text>
        </Column>
        <Row gap="xs" style={styles.action}>
          <Text variant="caption" weight="bold" color="onFill" isCompact>
            {price ?? t('ideas.plan')}
          </Text>
          <Icon icon={ArrowRight} size={size.iconSmall} color="onFill" />
        </Row>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 120 },
  action: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: spacing.sm,
    backgroundColor: colors.accentFill,
  },
}));
