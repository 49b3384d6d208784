import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common';

import { countPassengers } from '../flights/flightForm';
import type { FlexibleSearch } from './flexibleSearch';

interface FareNoticesProps {
  search: FlexibleSearch;
  unansweredProviders: string[];
  onRetry: () => void;
}

/** Says what a list of one-adult fares leaves out. */
export function FareNotices({ search, unansweredProviders, onRetry }: FareNoticesProps) {
  const { t } = useTranslation(['fares', 'common']);
  return (
    <>
      {unansweredProviders.length > 0 && (
        <Notice
          icon={TriangleAlert}
          message={t('unanswered', { names: unansweredProviders.join(', ') })}
          action={{ label: t('common:retry'), onPress: onRetry }}
        />
      )}
      {(countPassengers(search.party) > 1 || search.checkedBags > 0) && (
        <Notice icon={UsersRound} tone="accent" message={t('partyNotice')} />
      )}
    </>
  );
}
