import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Quote, SavedCard, TravellerSummary } from '@/api/schema';
import { applyServerErrors, DiscardDialog, useDiscardGuard } from '@/components/form';
import type { RootScreenProps } from '@/navigation/routes';

import { useSubmitBooking } from '../api';
import { ContactCard, type ContactFormValues } from '../components/ContactCard';
import { PaymentCard } from '../components/PaymentCard';
import { TravellersCard } from '../components/TravellersCard';
import { useCardSelection, useTravellerSelection } from '../hooks/useCheckoutSelection';
import { usePriceConfirmation } from '../hooks/usePriceConfirmation';
import { CheckoutScreenView, type CheckoutFrame } from './CheckoutScreen.view';

interface InAppCheckoutProps extends RootScreenProps<'Checkout'> {
  openingQuote: Quote;
  travellers: TravellerSummary[];
  cards: SavedCard[];
  frame: CheckoutFrame;
}

export function InAppCheckout({
  openingQuote,
  travellers,
  cards,
  frame,
  route,
  navigation,
}: InAppCheckoutProps) {
  const { t } = useTranslation('checkout');
  const { requirements, contact, snapshot } = openingQuote;
  const travellerSelection = useTravellerSelection(requirements, travellers, route.params.travellerIds);
  const cardSelection = useCardSelection(cards);
  const form = useForm<ContactFormValues>({
    defaultValues: { contact: { email: contact?.email ?? '', phone: contact?.phone ?? '' } },
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  // The opening quote's id is unique to this checkout, and stays the same across its retries.
  const submitBooking = useSubmitBooking(openingQuote.id);
  const confirmation = usePriceConfirmation(openingQuote, bookQuote);
  const { assignments } = travellerSelection;
  const { card } = cardSelection;
  const inputProblem =
    assignments.find(({ problem }) => problem)?.problem ?? (card ? undefined : t('payment.missing'));

  async function bookQuote(quote: Quote) {
    // A user who went back while the price was being checked no longer wants to pay.
    if (!card || !navigation.isFocused()) {
      return;
    }
    const travellerIds = assignments.flatMap(({ traveller }) => traveller?.id ?? []);
    try {
      const booking = await submitBooking({
        quoteId: quote.id,
        confirmedTotal: quote.price.total,
        travellerIds,
        cardId: card.id,
        contact: form.getValues('contact'),
      });
      guard.allowLeaving();
      if (navigation.isFocused()) {
        navigation.replace('Booking', { bookingId: booking.id, travellerIds });
      }
    } catch (error) {
      applyServerErrors(form, error);
      throw error;
    }
  }

  function startPayment() {
    Keyboard.dismiss();
    if (!inputProblem) {
      confirmation.start();
    }
  }

  return (
    <CheckoutScreenView
      {...frame}
      confirmation={confirmation}
      inputProblem={form.formState.isSubmitted ? inputProblem : undefined}
      contactCard={<ContactCard control={form.control} providerName={snapshot.providerName} />}
      onSubmit={form.handleSubmit(startPayment)}
    >
      <TravellersCard
        selection={travellerSelection}
        passportValidThrough={requirements.passportValidThrough}
      />
      <PaymentCard selection={cardSelection} isInitiallyChoosing={route.params.isChoosingCard} />
      <DiscardDialog {...guard.dialogProps} />
    </CheckoutScreenView>
  );
}
