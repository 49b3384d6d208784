import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { StateCard } from '@/components/common';

import type { SearchResults } from '../searchResults';

interface NoOffersCardProps {
  results: SearchResults;
  onCompareDates?: () => void;
  onChangeSearch: () => void;
  onRetry: () => void;
}

/** Explains a completed search that has no offers. */
export function NoOffersCard({ results, onCompareDates, onChangeSearch, onRetry }: NoOffersCardProps) {
  const { t } = useTranslation(['offers', 'common']);
  if (!results.providers.some(({ state }) => state === 'answered')) {
    return (
      <StateCard
        icon={RefreshCw}
        title={t('noSiteAnswered.title')}
        message={t('noSiteAnswered.message')}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <StateCard
      icon={SearchX}
      title={t('noResults.title')}
      message={t('noResults.message')}
      action={
        onCompareDates
          ? { label: t('noResults.compareDates'), onPress: onCompareDates }
          : { label: t('noResults.action'), onPress: onChangeSearch }
      }
    />
  );
}
