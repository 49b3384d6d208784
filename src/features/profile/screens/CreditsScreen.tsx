import type { RootScreenProps } from '@/navigation/routes';

import credits from '../credits.json';
import { CreditsScreenView } from './CreditsScreen.view';

export function CreditsScreen({ navigation }: RootScreenProps<'Credits'>) {
  return <CreditsScreenView {...credits} onBack={navigation.goBack} />;
}
