import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InAppBooking } from '@/api/schema';
import {
  ErrorCard,
  OfflineBanner,
  RowCardsSkeleton,
  Screen,
  ScreenBody,
  ScreenFooter,
  StackHeader,
} from '@/components/common';
import { Button, Divider, type ButtonProps } from '@/components/ui';
import { SignedOutCard } from '@/features/auth';
import type { LoadState } from '@/hooks/useLoadState';

import { formatCardName } from '../cards/describeCard';
import { BookingStatusCard } from '../components/BookingStatusCard';
import { BreakdownRow } from '../components/BreakdownRow';
import { OfferCard } from '../components/OfferCard';
import { PriceBreakdownCard } from '../components/PriceBreakdownCard';
import { PriceWatchCard } from '../components/PriceWatchCard';

interface BookingScreenViewProps extends LoadState {
  booking?: InAppBooking;
  /** Shown while the screen promises a notification. */
  notificationPrompt?: ReactNode;
  onOpenTrip: (tripId: string) => void;
  onRetry: (booking: InAppBooking) => void;
  onChangeCard: (booking: InAppBooking) => void;
  onSearchAgain: (booking: InAppBooking) => void;
  onRebook: () => void;
  onSignIn: () => void;
  onBack: () => void;
}

type LoadedProps = BookingScreenViewProps & { booking: InAppBooking };

export function BookingScreenView(props: BookingScreenViewProps) {
  const { t } = useTranslation('checkout');
  const { booking } = props;
  return (
    <Screen>
      <StackHeader title={t('booking.title')} onBack={props.onBack} />
      {props.isOffline && booking && <OfflineBanner cachedAt={props.cachedAt} />}
      <ScreenBody
        isRefreshing={props.isRefreshing}
        onRefresh={props.isSignedIn ? props.onRefresh : undefined}
      >
        {booking ? <BookingCards {...props} booking={booking} /> : <MissingBooking {...props} />}
      </ScreenBody>
      {booking && <NextStepFooter {...props} booking={booking} />}
    </Screen>
  );
}

function MissingBooking({ isSignedIn, error, onSignIn, onRefresh }: BookingScreenViewProps) {
  const { t } = useTranslation('checkout');
  if (!isSignedIn) {
    return (
      <SignedOutCard
        icon={Ticket}
        title={t('booking.signedOut.title')}
        message={t('booking.signedOut.message')}
        onSignIn={onSignIn}
      />
    );
  }
  return error ? <ErrorCard error={error} onRetry={onRefresh} /> : <RowCardsSkeleton rowCounts={[3, 1, 3]} />;
}

function BookingCards({ booking, notificationPrompt, onRebook }: LoadedProps) {
  const { t } = useTranslation('checkout');
  const { travellerNames, priceWatch } = booking;
  const watchCard = priceWatch && <PriceWatchCard booking={booking} watch={priceWatch} onRebook={onRebook} />;
  const isWatching = priceWatch !== null && priceWatch.drop === null;
  return (
    <>
      {priceWatch?.drop && watchCard}
      <BookingStatusCard booking={booking} />
      {isWatching && watchCard}
      {(isWatching || booking.status === 'pending') && notificationPrompt}
      <OfferCard snapshot={booking.snapshot} />
      {booking.status !== 'failed' && (
        <PriceBreakdownCard pricedOffer={booking}>
          <Divider />
          <BreakdownRow
            label={t('booking.card')}
            value={formatCardName({ brand: booking.cardBrand, last4: booking.cardLast4 })}
          />
          <BreakdownRow
            label={t('travellers.title', { count: travellerNames.length })}
            value={travellerNames.join(', ')}
          />
        </PriceBreakdownCard>
      )}
    </>
  );
}

function NextStepFooter({ booking, onOpenTrip, onChangeCard, onSearchAgain, onRetry }: LoadedProps) {
  const { t } = useTranslation(['checkout', 'common']);

  function findNextStep({ failureReason, tripId }: InAppBooking): ButtonProps | null {
    switch (failureReason) {
      case 'cardDeclined':
      case 'captureRefused':
        return { label: t('booking.changeCard'), onPress: () => onChangeCard(booking) };
      case 'providerDeclined':
        return { label: t('gone.action'), onPress: () => onSearchAgain(booking) };
      case 'timedOut':
        return { label: t('common:retry'), onPress: () => onRetry(booking) };
      case null:
        return tripId ? { label: t('booking.viewTrip'), onPress: () => onOpenTrip(tripId) } : null;
    }
  }

  const nextStep = findNextStep(booking);
  return (
    nextStep && (
      <ScreenFooter>
        <Button {...nextStep} />
      </ScreenFooter>
    )
  );
}
