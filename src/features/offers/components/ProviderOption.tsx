import { useTranslation } from 'react-i18next';

import type { Offer, PriceAccuracy } from '@/api/schema';
import { formatExactPrice, formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';

import { PricedOption } from './PricedOption';

interface ProviderOptionProps {
  offer: Offer;
  providerName: string;
  terms: string;
  accuracy?: PriceAccuracy;
  isSelected: boolean;
  onPress: () => void;
}

export function ProviderOption({
  offer,
  providerName,
  terms,
  accuracy,
  isSelected,
  onPress,
}: ProviderOptionProps) {
  const { t } = useTranslation('offers');
  return (
    <PricedOption
      title={providerName}
      details={joinDetails(
        t(offer.bookableInApp ? 'detail.bookHere' : 'detail.opensSite'),
        terms,
        offer.chargeCurrency !== offer.currency &&
          t('detail.chargedAs', { price: formatExactPrice(offer.chargePrice, offer.chargeCurrency) }),
      )}
      footnote={accuracy && t('detail.priceHeld', { percent: accuracy.heldPercent })}
      price={formatPrice(offer.price, offer.currency)}
      dealLabel={offer.dealType === 'none' ? undefined : t(`deals.${offer.dealType}`)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
