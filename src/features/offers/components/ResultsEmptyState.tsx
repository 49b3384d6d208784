import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { StateCard } from '@/components/common';
import { Column, Skeleton } from '@/components/ui';

import type { SearchResults } from '../searchResults';

interface ResultsEmptyStateProps {
  results: SearchResults;
  unfilteredCountLabel: string;
  RowSkeleton: ComponentType;
  onResetFilters: () => void;
  onRetry: () => void;
  onChangeSearch: () => void;
}

export function ResultsEmptyState(props: ResultsEmptyStateProps) {
  const { t } = useTranslation(['offers', 'common']);
  const { results } = props;
  if (!results.isComplete) {
    return <ResultsSkeleton RowSkeleton={props.RowSkeleton} />;
  }
  if (results.offers.length > 0) {
    return (
      <StateCard
        icon={SlidersHorizontal}
        title={t('noMatches.title')}
        message={t('noMatches.message', { results: props.unfilteredCountLabel })}
        action={{ label: t('noMatches.action'), onPress: props.onResetFilters }}
      />
    );
  }
  if (results.providers.some(({ state }) => state === 'answered')) {
    return (
      <StateCard
        icon={SearchX}
        title={t('noResults.title')}
        message={t('noResults.message')}
        action={{ label: t('noResults.action'), onPress: props.onChangeSearch }}
      />
    );
  }
  return (
    <StateCard
      icon={RefreshCw}
      title={t('noSiteAnswered.title')}
      message={t('noSiteAnswered.message')}
      action={{ label: t('common:retry'), onPress: props.onRetry }}
    />
  );
}

export function ResultsSkeleton({ RowSkeleton }: { RowSkeleton: ComponentType }) {
  return (
    <Skeleton>
      <Column gap="md">
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </Column>
    </Skeleton>
  );
}
