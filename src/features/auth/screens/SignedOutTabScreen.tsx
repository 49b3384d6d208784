import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody, StateCard, TabHeader } from '@/components/common';
import type { TabScreenProps } from '@/navigation/routes';
import { TAB_ICONS } from '@/navigation/TabBar';

export function SignedOutTabScreen({
  route,
  navigation,
}: TabScreenProps<'Trips' | 'Alerts' | 'FlightStatus' | 'Profile'>) {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <Screen>
      <TabHeader title={t(`common:tabs.${route.name}`)} />
      <ScreenBody>
        <StateCard
          icon={TAB_ICONS[route.name]}
          title={t(`prompts.${route.name}.title`)}
          message={t(`prompts.${route.name}.message`)}
          action={{ label: t('common:signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      </ScreenBody>
    </Screen>
  );
}
