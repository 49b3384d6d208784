import Lock from 'lucide-react-native/icons/lock';
import Ticket from 'lucide-react-native/icons/ticket';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { getErrorMessage, getFieldErrors } from '@/api/errors';
import { MINUTE_MS } from '@/api/queryClient';
import type { Quote } from '@/api/schema';
import {
  ErrorNotice,
  Notice,
  OfflineBanner,
  Screen,
  ScreenBody,
  ScreenFooter,
  StackHeader,
} from '@/components/common';
import { Button, Column } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatDuration } from '@/i18n/dates';
import { formatExactPrice } from '@/i18n/money';

import { isOfferGoneError } from '../api';
import { OfferCard } from '../components/OfferCard';
import { PriceBreakdownCard } from '../components/PriceBreakdownCard';
import { PriceChangeDialog } from '../components/PriceChangeDialog';
import type { PriceConfirmation } from '../hooks/usePriceConfirmation';
import { computeIncrease, describePriceChange, findChangeSinceListing } from '../priceChange';
import { styles } from './CheckoutScreen.styles';
import { CheckoutUnavailableView } from './CheckoutUnavailable.view';

/** The props that do not depend on where the offer is paid. */
export interface CheckoutFrame {
  isOffline: boolean;
  onOpenBooking: (bookingId: string) => void;
  onSearchAgain: () => void;
  onBack: () => void;
}

interface CheckoutScreenViewProps extends CheckoutFrame, PropsWithChildren {
  confirmation: PriceConfirmation;
  /** What the user must still provide. */
  inputProblem?: string;
  contactCard?: ReactNode;
  onSubmit: () => void;
}

export function CheckoutScreenView(props: CheckoutScreenViewProps) {
  const { t } = useTranslation('checkout');
  const { confirmation } = props;
  const { quote, checkedAt, priceChange, error } = confirmation;
  const { existingBookingId } = quote;
  const ageMinutes = Math.floor((useNow(MINUTE_MS) - checkedAt) / MINUTE_MS);
  const bodyRef = useRef<ScrollView>(null);

  // The contact card is the last one, so the footer's message would cover the field that it refers to.
  useEffect(() => {
    if (Object.keys(getFieldErrors(error)).some(path => path.startsWith('contact.'))) {
      bodyRef.current?.scrollToEnd();
    }
  }, [error]);

  if (isOfferGoneError(error)) {
    return <CheckoutUnavailableView {...props} error={error} onRetry={props.onSubmit} />;
  }
  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={
          ageMinutes < 1 ? t('checkedNow') : t('checkedAgo', { duration: formatDuration(ageMinutes) })
        }
        onBack={props.onBack}
      />
      {props.isOffline && <OfflineBanner cachedAt={checkedAt} />}
      <ScreenBody ref={bodyRef}>
        <Column gap="md" style={confirmation.isBusy && styles.locked}>
          <ListingChangeNotice quote={quote} />
          {existingBookingId !== null && (
            <Notice
              icon={Ticket}
              message={t('alreadyBooked.message')}
              action={{
                label: t('alreadyBooked.action'),
                onPress: () => props.onOpenBooking(existingBookingId),
              }}
            />
          )}
          <OfferCard snapshot={quote.snapshot} />
          {props.children}
          <PriceBreakdownCard pricedOffer={quote} />
          {props.contactCard}
        </Column>
      </ScreenBody>
      <CheckoutFooter {...props} />
      {priceChange && (
        <PriceChangeDialog
          change={priceChange}
          onAccept={confirmation.acceptChange}
          onClose={confirmation.dismissChange}
        />
      )}
    </Screen>
  );
}

function ListingChangeNotice({ quote }: { quote: Quote }) {
  const change = findChangeSinceListing(quote);
  if (!change) {
    return null;
  }
  const isHigher = computeIncrease(change) > 0;
  return (
    <Notice
      icon={isHigher ? TrendingUp : TrendingDown}
      tone={isHigher ? 'warning' : 'success'}
      message={describePriceChange(change)}
    />
  );
}

function CheckoutFooter({ confirmation, inputProblem, onSubmit }: CheckoutScreenViewProps) {
  const { t } = useTranslation('checkout');
  const { quote, error, isUnanswered, isBusy } = confirmation;
  const errorMessage = error && (isUnanswered ? t('unanswered') : getErrorMessage(error));
  const message = inputProblem ?? errorMessage;
  const button = quote.handOffUrl
    ? { label: t('handOff.open', { provider: quote.snapshot.providerName }) }
    : {
        label: t('pay', { price: formatExactPrice(quote.price.cardAmount, quote.price.currency) }),
        icon: Lock,
      };
  return (
    <ScreenFooter>
      {message !== null && <ErrorNotice message={message} />}
      <Button {...button} isLoading={isBusy} onPress={onSubmit} />
    </ScreenFooter>
  );
}
