import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import type { BudgetSearchResult, Location } from '@/api/schema';
import { StateCard } from '@/components/common';
import { formatPrice } from '@/i18n/money';

interface NoDestinationsCardProps {
  origin: Location;
  result: BudgetSearchResult;
  onBudgetChange: (maxBudget: number) => void;
  onChangeDates: () => void;
}

export function NoDestinationsCard({
  origin,
  result,
  onBudgetChange,
  onChangeDates,
}: NoDestinationsCardProps) {
  const { t } = useTranslation('fares');
  const cheapestFare = result.fares.at(0);
  if (!cheapestFare) {
    return (
      <StateCard
        icon={MapPinOff}
        title={t('destinations.noFlights.title')}
        message={t('destinations.noFlights.message', { city: origin.city })}
        action={{ label: t('destinations.noFlights.action'), onPress: onChangeDates }}
      />
    );
  }
  const price = formatPrice(cheapestFare.price, result.currency);
  return (
    <StateCard
      icon={MapPinOff}
      title={t('destinations.overBudget.title')}
      message={t('destinations.overBudget.message', { city: cheapestFare.destination.city, price })}
      action={{
        label: t('destinations.overBudget.action', { price }),
        onPress: () => onBudgetChange(Math.ceil(Number(cheapestFare.price))),
      }}
    />
  );
}
