import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import {
  EnvironmentBadge,
  Notice,
  OfflineBanner,
  Screen,
  ScreenBody,
  TabHeader,
  Wordmark,
} from '@/components/common';
import { Button, Card } from '@/components/ui';

import { RecentSearches } from '../components/RecentSearches';
import type { SearchCriteria } from '../criteria';
import { FlightFields } from '../flights/FlightFields';
import type { FlightFieldErrors, FlightForm } from '../flights/flightForm';
import { styles } from './SearchScreen.styles';

export interface SearchScreenViewProps {
  flightForm: FlightForm;
  fieldErrors: FlightFieldErrors;
  /** A refusal or failure that belongs to no field. */
  formError?: string;
  isSubmitting: boolean;
  isOffline: boolean;
  recentSearches: SearchCriteria[];
  onFlightFormChange: (form: FlightForm) => void;
  onSubmit: () => void;
  onRepeatSearch: (criteria: SearchCriteria) => void;
  onClearHistory: () => void;
}

export function SearchScreenView(props: SearchScreenViewProps) {
  const { t } = useTranslation(['search', 'common']);
  return (
    <Screen>
      <TabHeader title={<Wordmark />} actions={<EnvironmentBadge />} />
      {props.isOffline && <OfflineBanner />}
      <ScreenBody>
        <Card style={styles.formCard}>
          <FlightFields
            form={props.flightForm}
            errors={props.fieldErrors}
            onChange={props.onFlightFormChange}
          />
        </Card>
        {props.formError !== undefined && (
          <Notice
            icon={CircleAlert}
            tone="danger"
            message={props.formError}
            action={{ label: t('common:retry'), onPress: props.onSubmit }}
          />
        )}
        <Button
          label={t('submitFlights')}
          trailingIcon={ArrowRight}
          isLoading={props.isSubmitting}
          onPress={props.onSubmit}
        />
        <RecentSearches
          searches={props.recentSearches}
          onSelect={props.onRepeatSearch}
          onClear={props.onClearHistory}
        />
      </ScreenBody>
    </Screen>
  );
}
