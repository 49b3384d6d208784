import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { Notice } from '@/components/common';
import { formatInstant } from '@/i18n/dates';

import type { SearchResults } from '../searchResults';

interface RefreshNoticeProps {
  results: SearchResults;
  /** The failure that interrupted the search. Without one, the notice says that the results are stale. */
  error: Error | null;
  onRefresh: () => void;
}

export function RefreshNotice({ results, error, onRefresh }: RefreshNoticeProps) {
  const { t } = useTranslation(['offers', 'common']);
  if (error) {
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        message={getErrorMessage(error)}
        action={{ label: t('common:retry'), onPress: onRefresh }}
      />
    );
  }
  return (
    <Notice
      icon={Clock}
      message={t('stale', { time: formatInstant(results.search.createdAt) })}
      action={{ label: t('refresh'), onPress: onRefresh }}
    />
  );
}
