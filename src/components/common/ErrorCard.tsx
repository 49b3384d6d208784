import CloudOff from 'lucide-react-native/icons/cloud-off';
import Construction from 'lucide-react-native/icons/construction';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage } from '@/api/errors';

import { StateCard } from './StateCard';

export function ErrorCard({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  if (error instanceof ApiError && error.code === 'not_configured') {
    return <StateCard icon={Construction} title={t('errors.notConfigured')} message={error.message} />;
  }
  const kind = error instanceof ApiError ? error.kind : 'response';
  return (
    <StateCard
      icon={kind === 'offline' ? CloudOff : RefreshCw}
      title={t(`errors.${kind}.title`)}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
