import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { StateCard } from '@/components/common';

interface NoMeetUpCardProps {
  hasBudget: boolean;
  onClearBudget: () => void;
  onChangeDates: () => void;
}

export function NoMeetUpCard({ hasBudget, onClearBudget, onChangeDates }: NoMeetUpCardProps) {
  const { t } = useTranslation('fares');
  const reason = hasBudget ? 'overBudget' : 'noFlights';
  return (
    <StateCard
      icon={MapPinOff}
      title={t('meetUp.empty')}
      message={t(`meetUp.${reason}.message`)}
      action={{ label: t(`meetUp.${reason}.action`), onPress: hasBudget ? onClearBudget : onChangeDates }}
    />
  );
}
