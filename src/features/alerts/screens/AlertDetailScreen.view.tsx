import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api/errors';
import type { Alert, AlertOption } from '@/api/schema';
import {
  Notice,
  OfflineBanner,
  Screen,
  ScreenBody,
  ScreenFooter,
  StackHeader,
  StateCard,
} from '@/components/common';
import { Button, IconButton } from '@/components/ui';
import type { SearchCriteria } from '@/features/search';
import type { LoadState } from '@/hooks/useLoadState';

import { buildSearchCriteria } from '../alertSearches';
import { AlertSettingsCard } from '../components/AlertSettingsCard';
import { AlertsPlaceholder } from '../components/AlertsPlaceholder';
import { OptionsCard } from '../components/OptionsCard';
import { PriceHistoryCard, PriceHistorySkeleton } from '../components/PriceHistoryCard';
import { formatAlertSubtitle, formatAlertTitle } from '../describeAlert';

interface AlertDetailScreenViewProps extends LoadState {
  alert?: Alert;
  now: number;
  pendingIsActive?: boolean;
  onActiveChange: (isActive: boolean) => void;
  onSearch: (criteria: SearchCriteria) => void;
  onEdit: (alert: Alert) => void;
  onCreateAlert: () => void;
  onDelete: () => void;
  onSignIn: () => void;
  onBack: () => void;
}

export function AlertDetailScreenView(props: AlertDetailScreenViewProps) {
  const { t } = useTranslation('alerts');
  const { alert } = props;
  return (
    <Screen>
      <StackHeader
        title={alert ? formatAlertTitle(alert) : t('detail.title')}
        subtitle={alert && formatAlertSubtitle(alert)}
        actions={
          alert && <IconButton icon={Pencil} label={t('detail.edit')} onPress={() => props.onEdit(alert)} />
        }
        onBack={props.onBack}
      />
      {props.isOffline && <OfflineBanner cachedAt={props.cachedAt} />}
      {alert ? (
        <LoadedAlert {...props} alert={alert} />
      ) : (
        <ScreenBody>
          {isNotFoundError(props.error) ? (
            <StateCard
              icon={BellOff}
              title={t('detail.deleted.title')}
              message={t('detail.deleted.message')}
              action={{ label: t('list.empty.action'), onPress: props.onCreateAlert }}
            />
          ) : (
            <AlertsPlaceholder {...props}>
              <PriceHistorySkeleton />
            </AlertsPlaceholder>
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}

function LoadedAlert(props: AlertDetailScreenViewProps & { alert: Alert }) {
  const { alert, onSearch } = props;
  const { t } = useTranslation('alerts');
  const cheapestCriteria = buildSearchCriteria(alert);
  const hasAlternatives = (alert.region ?? alert.flexibleMonth) !== null && alert.options.length > 0;

  function openOption(option: AlertOption) {
    const criteria = buildSearchCriteria(alert, option);
    if (criteria) {
      onSearch(criteria);
    }
  }

  return (
    <>
      <ScreenBody isRefreshing={props.isRefreshing} onRefresh={props.onRefresh}>
        {alert.status === 'ended' && (
          <Notice
            icon={CalendarX}
            message={t('detail.ended')}
            action={{ label: t('detail.newDates'), onPress: () => props.onEdit(alert) }}
          />
        )}
        <PriceHistoryCard alert={alert} now={props.now} />
        {hasAlternatives && <OptionsCard alert={alert} onOpenOption={openOption} />}
        <AlertSettingsCard {...props} />
      </ScreenBody>
      {cheapestCriteria && (
        <ScreenFooter>
          <Button
            label={
              alert.region
                ? t('detail.searchCity', { city: alert.options[0].destination.city })
                : t(`detail.search.${alert.kind}`)
            }
            onPress={() => onSearch(cheapestCriteria)}
          />
        </ScreenFooter>
      )}
    </>
  );
}
