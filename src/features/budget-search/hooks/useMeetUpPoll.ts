import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MeetUpFare } from '@/api/schema';
import { useIsSignedIn } from '@/api/session';
import { showErrorToast } from '@/components/common';
import { DEFAULT_DESTINATION_COUNT, useCreatePoll } from '@/features/polls';
import type { MeetUpQuery } from '@/features/search';

/** Creates and shares a poll of the best destinations. A guest gets the poll editor, which asks for sign-in. */
export function useMeetUpPoll() {
  const { t } = useTranslation('polls');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const { createPoll, isCreating } = useCreatePoll();

  function createMeetUpPoll(search: MeetUpQuery, fares: MeetUpFare[]) {
    if (!isSignedIn) {
      navigation.navigate('CreatePoll', { source: { meetUp: search } });
      return;
    }
    const destinations = fares.slice(0, DEFAULT_DESTINATION_COUNT).map(fare => fare.destination.code);
    createPoll({ title: t('create.defaultTitles.meetUp'), meetUp: { search, destinations } }).catch(
      showErrorToast,
    );
  }

  return { createMeetUpPoll, isCreating };
}
