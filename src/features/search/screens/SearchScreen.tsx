import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useIsOffline } from '@/api/connectivity';
import { ApiError, getErrorMessage, getFieldErrors } from '@/api/errors';
import { getToday } from '@/i18n/dates';

import { describeSearch, type SearchCriteria, type SearchKind } from '../criteria';
import { buildFlexibleSearch } from '../flexible/flexibleSearch';
import { useSubmitSearch } from '../hooks/useSubmitSearch';
import { applyTripIdea, useTripIdeas } from '../ideas/useTripIdeas';
import { buildCriteria, findMissingFieldErrors, mapServerErrors, type SearchForms } from '../searchForms';
import { fillSearchForm, updateSearchForms, useSearchFormStore } from '../searchFormStore';
import { clearSearchHistory, useSearchHistoryStore } from '../searchHistoryStore';
import { SearchScreenView } from './SearchScreen.view';

export function SearchScreen() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const forms = useSearchFormStore();
  const recentSearches = useSearchHistoryStore(state => state.recentSearches);
  const ideas = useTripIdeas();
  const submission = useSubmitSearch();
  const [incompleteKind, setIncompleteKind] = useState<SearchKind>();

  const fieldErrors = {
    ...mapServerErrors(forms, getFieldErrors(submission.error)),
    ...(incompleteKind === forms.kind && findMissingFieldErrors(forms)),
  };
  const isErrorShownElsewhere =
    Object.values(fieldErrors).some(Boolean) ||
    (submission.error instanceof ApiError && submission.error.kind === 'offline');

  function changeForms(changes: Partial<SearchForms>) {
    submission.reset();
    updateSearchForms(changes);
  }

  function submitForm() {
    const criteria = buildCriteria(forms);
    const flexibleSearch = forms.kind === 'flight' ? buildFlexibleSearch(forms.flightForm) : null;
    const { isAnywhere, maxBudget, destination } = forms.flightForm;
    setIncompleteKind(undefined);
    if (criteria) {
      submission.mutate(criteria);
    } else if (flexibleSearch && isAnywhere) {
      navigation.navigate('BudgetSearch', { ...flexibleSearch, maxBudget });
    } else if (flexibleSearch && destination) {
      navigation.navigate('FareCalendar', { ...flexibleSearch, destination });
    } else {
      setIncompleteKind(forms.kind);
    }
  }

  function repeatSearch(criteria: SearchCriteria) {
    fillSearchForm(criteria);
    submission.mutate(criteria);
  }

  return (
    <SearchScreenView
      forms={forms}
      fieldErrors={fieldErrors}
      formError={submission.error && !isErrorShownElsewhere ? getErrorMessage(submission.error) : undefined}
      isSubmitting={submission.isPending}
      isOffline={isOffline}
      recentSearches={recentSearches.filter(criteria => describeSearch(criteria).startDate >= getToday())}
      ideas={ideas}
      onIdeaSelect={idea =>
        changeForms({ kind: 'flight', flightForm: applyTripIdea(forms.flightForm, idea) })
      }
      onFormsChange={changeForms}
      onSubmit={submitForm}
      onRepeatSearch={repeatSearch}
      onClearHistory={clearSearchHistory}
    />
  );
}
