import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Cog from 'lucide-react-native/icons/cog';
import Luggage from 'lucide-react-native/icons/luggage';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet } from 'react-native';

import type { Car } from '@/api/schema';
import { Row } from '@/components/ui';
import { spacing } from '@/theme';

import { IconLabel } from '../components/IconLabel';

export function listCarFeatures(car: Car): { icon: LucideIcon; label: string }[] {
  return [
    { icon: UserRound, label: t('cars:seatCount', { count: car.seats }) },
    { icon: Luggage, label: t('cars:bagCount', { count: car.bags }) },
    { icon: Cog, label: t(`cars:transmissions.${car.transmission}`) },
    ...(car.isElectric ? [{ icon: Zap, label: t('cars:electric') }] : []),
  ];
}

export function CarFeatures({ car, variant }: { car: Car; variant: 'body' | 'caption' }) {
  return (
    <Row wrap style={styles.row}>
      {listCarFeatures(car).map(feature => (
        <IconLabel key={feature.label} variant={variant} {...feature} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.md, rowGap: spacing.xs } });
