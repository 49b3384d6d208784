import type { Offer } from '@/api/schema';

/**
 * Returns the closest match of `selectedOffer` among the price-sorted `offers`. A refresh replaces every offer
 * id, and the user's room and provider should survive it.
 */
export function findClosestOffer(
  offers: Offer[],
  selectedOffer: Offer | undefined,
  getVariantId?: (offer: Offer) => string,
): Offer {
  if (!selectedOffer) {
    return offers[0];
  }
  const variantOffers = offers.filter(offer => getVariantId?.(offer) === getVariantId?.(selectedOffer));
  return (
    variantOffers.find(({ id }) => id === selectedOffer.id) ??
    variantOffers.find(({ providerCode }) => providerCode === selectedOffer.providerCode) ??
    variantOffers[0] ??
    offers[0]
  );
}
