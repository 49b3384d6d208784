import { t } from 'i18next';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Receipt from 'lucide-react-native/icons/receipt';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { CarRate } from '@/api/schema';
import { formatExactPrice, formatPrice } from '@/i18n/money';

import { buildCancellationTerm } from '../cancellation';
import { TermsCard } from '../components/TermsCard';
import { formatDistance } from '../distance';
import type { OfferDetailProps } from '../resultKind';
import { getCarRate, type CarRow } from './carRows';

/** Returns undefined for unlimited mileage. */
export function formatMileageLimit({ includedKm }: CarRate): string | undefined {
  return includedKm === null
    ? undefined
    : t('cars:detail.includedDistance', { distance: formatDistance(includedKm) });
}

function formatDeposit({ deposit }: CarRate, currency: string): string {
  if (deposit === null) {
    return t('cars:detail.depositUnknown');
  }
  return Number(deposit) === 0
    ? t('cars:detail.noDeposit')
    : t('cars:detail.depositHeld', { price: formatPrice(deposit, currency) });
}

export function CarTerms({ row: { car }, offer }: OfferDetailProps<CarRow>) {
  const rate = getCarRate(offer);
  const includedFees = (['youngDriverFee', 'oneWayFee'] as const).filter(fee => Number(rate[fee]) > 0);
  return (
    <TermsCard
      title={t('cars:detail.terms')}
      terms={[
        {
          icon: Gauge,
          label: t('cars:detail.mileage'),
          value: formatMileageLimit(rate) ?? t('cars:detail.unlimited'),
          isFavorable: rate.includedKm === null,
        },
        {
          icon: car.isElectric ? BatteryCharging : Fuel,
          label: t(car.isElectric ? 'cars:detail.charge' : 'cars:detail.fuel'),
          value: t(`cars:detail.fuelPolicies.${rate.fuelPolicy}`),
        },
        { icon: CreditCard, label: t('cars:detail.deposit'), value: formatDeposit(rate, offer.currency) },
        {
          icon: ShieldCheck,
          label: t('cars:detail.damageWaiver'),
          value: t(rate.hasDamageWaiver ? 'offers:detail.included' : 'offers:detail.notIncluded'),
          isFavorable: rate.hasDamageWaiver,
        },
        buildCancellationTerm(rate),
        ...includedFees.map(fee => ({
          icon: Receipt,
          label: t(`cars:detail.${fee}`),
          value: t('offers:detail.partOfTotal', { price: formatExactPrice(rate[fee], offer.currency) }),
        })),
      ]}
      footnote={t('offers:detail.localTimes')}
    />
  );
}
