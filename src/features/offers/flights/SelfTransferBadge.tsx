import Tickets from 'lucide-react-native/icons/tickets';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

export function SelfTransferBadge() {
  const { t } = useTranslation('connections');
  return <Badge icon={Tickets} label={t('selfTransfer.label')} tone="warning" />;
}
