import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Quote } from '@/api/schema';
import type { RootScreenProps } from '@/navigation/routes';

import { buildBookingPrefill } from '../bookingPrefill';
import { HandOffCard, HandOffReturnDialog } from '../components/HandOffParts';
import { usePriceConfirmation } from '../hooks/usePriceConfirmation';
import { CheckoutScreenView, type CheckoutFrame } from './CheckoutScreen.view';

interface HandOffCheckoutProps extends Pick<RootScreenProps<'Checkout'>, 'navigation'> {
  openingQuote: Quote;
  frame: CheckoutFrame;
}

export function HandOffCheckout({ openingQuote, frame, navigation }: HandOffCheckoutProps) {
  const { snapshot } = openingQuote;
  const { providerName } = snapshot;
  const isFocused = useIsFocused();
  const [hasVisitedSite, setHasVisitedSite] = useState(false);
  const confirmation = usePriceConfirmation(openingQuote, openSite);

  function openSite({ handOffUrl }: Quote) {
    if (handOffUrl && navigation.isFocused()) {
      navigation.navigate('ProviderSite', { url: handOffUrl, providerName });
      setHasVisitedSite(true);
    }
  }

  return (
    <CheckoutScreenView {...frame} confirmation={confirmation} onSubmit={confirmation.start}>
      <HandOffCard providerName={providerName} />
      <HandOffReturnDialog
        isOpen={hasVisitedSite && isFocused}
        providerName={providerName}
        onAddToTrip={() => navigation.replace('BookingForm', { prefill: buildBookingPrefill(snapshot) })}
        onClose={() => setHasVisitedSite(false)}
      />
    </CheckoutScreenView>
  );
}
