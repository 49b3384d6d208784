import Lock from 'lucide-react-native/icons/lock';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';

import { ErrorCard, RowCardsSkeleton, Screen, ScreenBody, StackHeader, StateCard } from '@/components/common';
import { SignedOutCard } from '@/features/auth';

import { isOfferGoneError } from '../api';

interface CheckoutUnavailableViewProps {
  error: Error | null;
  /** Given when the user is signed out. */
  onSignIn?: () => void;
  onRetry: () => void;
  onSearchAgain: () => void;
  onBack: () => void;
}

/** The checkout while it has no usable quote. */
export function CheckoutUnavailableView(props: CheckoutUnavailableViewProps) {
  const { t } = useTranslation('checkout');
  const isLoading = !props.error && !props.onSignIn;
  return (
    <Screen>
      <StackHeader
        title={t('title')}
        subtitle={isLoading ? t('checking') : undefined}
        onBack={props.onBack}
      />
      <ScreenBody>
        <UnavailableReason {...props} />
      </ScreenBody>
    </Screen>
  );
}

function UnavailableReason({ error, onSignIn, onRetry, onSearchAgain }: CheckoutUnavailableViewProps) {
  const { t } = useTranslation('checkout');
  if (onSignIn) {
    return (
      <SignedOutCard
        icon={Lock}
        title={t('signedOut.title')}
        message={t('signedOut.message')}
        onSignIn={onSignIn}
      />
    );
  }
  if (!error) {
    return <RowCardsSkeleton rowCounts={[1, 3, 2, 3]} />;
  }
  if (isOfferGoneError(error)) {
    return (
      <StateCard
        icon={TicketX}
        title={t('gone.title')}
        message={error.message}
        action={{ label: t('gone.action'), onPress: onSearchAgain }}
      />
    );
  }
  return <ErrorCard error={error} onRetry={onRetry} />;
}
