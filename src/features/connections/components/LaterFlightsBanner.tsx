import { StackActions, useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common';
import type { FlightCriteria } from '@/features/search';

import { buildNextDayParams } from '../laterFlights';

export function LaterFlightsBanner({ criteria }: { criteria: FlightCriteria }) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const openNextDay = () => navigation.dispatch(StackActions.push('Results', buildNextDayParams(criteria)));
  return (
    <Notice
      icon={Info}
      tone="accent"
      message={t('later.advice')}
      action={{ label: t('later.nextDay'), onPress: openNextDay }}
    />
  );
}
