import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import {
  EnvironmentBadge,
  Notice,
  OfflineBanner,
  Screen,
  ScreenBody,
  TabHeader,
  Wordmark,
} from '@/components/common';
import { Button, Card, SegmentedControl } from '@/components/ui';
import { AccountButton } from '@/features/auth';
import { InboxButton } from '@/features/notifications';

import { CarFields } from '../cars/CarFields';
import { RecentSearches } from '../components/RecentSearches';
import type { SearchCriteria } from '../criteria';
import { FlightFields } from '../flights/FlightFields';
import { HotelFields } from '../hotels/HotelFields';
import { IdeaCarousel } from '../ideas/IdeaCarousel';
import { useIdeaLayout } from '../ideas/useIdeaLayout';
import type { TripIdea } from '../ideas/useTripIdeas';
import type { FormErrors, SearchForms } from '../searchForms';
import { SEARCH_KIND_ICONS } from '../searchKindIcons';
import { styles } from './SearchScreen.styles';

interface SearchScreenViewProps {
  forms: SearchForms;
  fieldErrors: FormErrors;
  /** A refusal or failure that belongs to no field. */
  formError?: string;
  isSubmitting: boolean;
  isOffline: boolean;
  recentSearches: SearchCriteria[];
  ideas: TripIdea[];
  onIdeaSelect: (idea: TripIdea) => void;
  onFormsChange: (changes: Partial<SearchForms>) => void;
  onSubmit: () => void;
  onRepeatSearch: (criteria: SearchCriteria) => void;
  onClearHistory: () => void;
}

export function SearchScreenView(props: SearchScreenViewProps) {
  const { t } = useTranslation(['search', 'common', 'fares']);
  const bodyRef = useRef<ScrollView>(null);
  const { isAboveForm, cardHeight } = useIdeaLayout(props.forms.flightForm);

  function selectIdea(idea: TripIdea) {
    props.onIdeaSelect(idea);
    bodyRef.current?.scrollTo({ y: 0 });
  }

  const ideaCarousel = <IdeaCarousel ideas={props.ideas} cardHeight={cardHeight} onSelect={selectIdea} />;
  return (
    <Screen>
      <TabHeader
        title={<Wordmark />}
        actions={
          <>
            <EnvironmentBadge />
            <InboxButton />
            <AccountButton />
          </>
        }
      />
      {props.isOffline && <OfflineBanner />}
      <ScreenBody ref={bodyRef}>
        {isAboveForm && ideaCarousel}
        <Card style={styles.formCard}>
          <SegmentedControl
            options={(['flight', 'hotel', 'car'] as const).map(kind => ({
              value: kind,
              label: t(`kinds.${kind}`),
              icon: SEARCH_KIND_ICONS[kind],
            }))}
            value={props.forms.kind}
            onChange={kind => props.onFormsChange({ kind })}
          />
          <SelectedFields {...props} />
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
          label={t(getSubmitLabelKey(props.forms))}
          trailingIcon={ArrowRight}
          isLoading={props.isSubmitting}
          onPress={props.onSubmit}
        />
        {!isAboveForm && ideaCarousel}
        <RecentSearches
          searches={props.recentSearches}
          onSelect={props.onRepeatSearch}
          onClear={props.onClearHistory}
        />
      </ScreenBody>
    </Screen>
  );
}

function getSubmitLabelKey({ kind, flightForm }: SearchForms) {
  if (kind === 'flight' && flightForm.isAnywhere) {
    return 'fares:destinations.submit';
  }
  return kind === 'flight' && flightForm.flexibleDates
    ? 'fares:calendar.submit'
    : (`submit.${kind}` as const);
}

function SelectedFields({ forms, fieldErrors, onFormsChange }: SearchScreenViewProps) {
  switch (forms.kind) {
    case 'flight':
      return (
        <FlightFields
          form={forms.flightForm}
          errors={fieldErrors}
          onChange={flightForm => onFormsChange({ flightForm })}
        />
      );
    case 'hotel':
      return (
        <HotelFields
          form={forms.hotelForm}
          errors={fieldErrors}
          onChange={hotelForm => onFormsChange({ hotelForm })}
        />
      );
    case 'car':
      return (
        <CarFields
          form={forms.carForm}
          errors={fieldErrors}
          onChange={carForm => onFormsChange({ carForm })}
        />
      );
  }
}
