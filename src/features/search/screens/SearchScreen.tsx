import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/api/connectivity';
import { ApiError, getErrorMessage, getFieldErrors } from '@/api/errors';
import { getToday } from '@/i18n/dates';

import { describeSearch, type SearchCriteria } from '../criteria';
import {
  buildFlightCriteria,
  listMissingFields,
  mapFlightFieldErrors,
  type FlightForm,
} from '../flights/flightForm';
import { useSubmitSearch } from '../hooks/useSubmitSearch';
import { fillSearchForm, setFlightForm, useSearchFormStore } from '../searchFormStore';
import { clearSearchHistory, useSearchHistoryStore } from '../searchHistoryStore';
import { SearchScreenView } from './SearchScreen.view';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const isOffline = useIsOffline();
  const flightForm = useSearchFormStore(state => state.flightForm);
  const recentSearches = useSearchHistoryStore(state => state.recentSearches);
  const submission = useSubmitSearch();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const fieldErrors = mapFlightFieldErrors(getFieldErrors(submission.error));
  for (const field of hasSubmitted ? listMissingFields(flightForm) : []) {
    fieldErrors[field] = t(`missing.${field}`);
  }
  const isErrorShownElsewhere =
    Object.values(fieldErrors).some(Boolean) ||
    (submission.error instanceof ApiError && submission.error.kind === 'offline');

  function changeForm(form: FlightForm) {
    submission.reset();
    setFlightForm(form);
  }

  function submitForm() {
    setHasSubmitted(true);
    const criteria = buildFlightCriteria(flightForm);
    if (criteria) {
      submission.mutate(criteria);
    }
  }

  function repeatSearch(criteria: SearchCriteria) {
    fillSearchForm(criteria);
    submission.mutate(criteria);
  }

  return (
    <SearchScreenView
      flightForm={flightForm}
      fieldErrors={fieldErrors}
      formError={submission.error && !isErrorShownElsewhere ? getErrorMessage(submission.error) : undefined}
      isSubmitting={submission.isPending}
      isOffline={isOffline}
      recentSearches={recentSearches.filter(criteria => describeSearch(criteria).startDate >= getToday())}
      onFlightFormChange={changeForm}
      onSubmit={submitForm}
      onRepeatSearch={repeatSearch}
      onClearHistory={clearSearchHistory}
    />
  );
}
