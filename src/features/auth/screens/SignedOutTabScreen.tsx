import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody, TabHeader } from '@/components/common';
import type { TabScreenProps } from '@/navigation/routes';
import { TAB_ICONS } from '@/navigation/TabBar';

import { SignedOutCard } from '../components/SignedOutCard';

export function SignedOutTabScreen({ route, navigation }: TabScreenProps<'FlightStatus'>) {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <Screen>
      <TabHeader title={t(`common:tabs.${route.name}`)} />
      <ScreenBody>
        <SignedOutCard
          icon={TAB_ICONS[route.name]}
          title={t(`prompts.${route.name}.title`)}
          message={t(`prompts.${route.name}.message`)}
          onSignIn={() => navigation.navigate('SignIn')}
        />
      </ScreenBody>
    </Screen>
  );
}
