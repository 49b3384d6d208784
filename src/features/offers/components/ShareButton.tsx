import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

export function ShareButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('polls');
  return <IconButton icon={Share} label={t('share')} onPress={onPress} />;
}
