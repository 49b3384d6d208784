import { useNavigation } from '@react-navigation/native';
import Luggage from 'lucide-react-native/icons/luggage';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api/errors';
import { ErrorCard, ScreenBody, StateCard } from '@/components/common';
import { SignedOutCard } from '@/features/auth';

export function TripsSignedOut() {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <SignedOutCard
        icon={Luggage}
        title={t('list.signedOut.title')}
        message={t('list.signedOut.message')}
        onSignIn={() => navigation.navigate('SignIn')}
      />
    </ScreenBody>
  );
}

export function TripError({
  error,
  onRetry,
  onBack,
}: {
  error: Error;
  onRetry: () => void;
  onBack: () => void;
}) {
  const { t } = useTranslation('trips');
  return (
    <ScreenBody>
      {isNotFoundError(error) ? (
        <StateCard
          icon={Luggage}
          title={t('detail.missing.title')}
          message={error.message}
          action={{ label: t('detail.missing.action'), onPress: onBack }}
        />
      ) : (
        <ErrorCard error={error} onRetry={onRetry} />
      )}
    </ScreenBody>
  );
}
