import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CarHandover } from '@/api/schema';
import { Card, Column, Divider, IconTile, Row, Text } from '@/components/ui';
import { formatDate, formatTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, spacing } from '@/theme';

import { RatingBadge } from '../components/RatingBadge';
import type { OfferDetailProps } from '../resultKind';
import { CarDrawing } from './CarDrawing';
import { CarFeatures } from './CarFeatures';
import type { CarRow } from './carRows';

export function CarDetails({ row: { car } }: OfferDetailProps<CarRow>) {
  const { t } = useTranslation('cars');
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.drawing}>
        <CarDrawing carClass={car.carClass} width={240} />
      </View>
      <Column>
        <Row gap="sm" justify="space-between">
          <Text variant="heading" role="heading">
            {t(`classes.${car.carClass}`)}
          </Text>
          <RatingBadge rating={car.rating} hasGrade />
        </Row>
        <Text variant="caption" color="caption">
          {joinDetails(t('orSimilar', { model: car.model }), car.supplierName)}
        </Text>
      </Column>
      <CarFeatures car={car} variant="body" />
      <Divider />
      <HandoverRow icon={KeyRound} label={t('pickup')} handover={car.pickup} />
      <HandoverRow icon={Flag} label={t('dropOff')} handover={car.dropOff} />
    </Card>
  );
}

function HandoverRow({ icon, label, handover }: { icon: LucideIcon; label: string; handover: CarHandover }) {
  const { t } = useTranslation('cars');
  return (
    <Row gap="md" align="flex-start" accessible>
      <IconTile icon={icon} />
      <Column fill>
        <Text variant="caption" color="caption">
          {joinDetails(label, t(`access.${handover.access}`))}
        </Text>
        <Text variant="value">
          {joinDetails(formatDate(handover.at, 'withWeekday'), formatTime(handover.at))}
        </Text>
        <Text variant="caption" color="secondary">
          {handover.address}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  drawing: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.inset,
    backgroundColor: colors.accentTint,
  },
}));
