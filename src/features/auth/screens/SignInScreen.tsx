import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody, StackHeader, StateCard } from '@/components/common';
import type { RootScreenProps } from '@/navigation/routes';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  return (
    <Screen>
      <StackHeader title={t('title')} onBack={navigation.goBack} />
      <ScreenBody>
        <StateCard
          icon={UserRound}
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), onPress: navigation.goBack }}
        />
      </ScreenBody>
    </Screen>
  );
}
