import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/ApiContext';
import { useIsOffline } from '@/api/connectivity';
import { hasErrorCode } from '@/api/errors';
import type { MeetUpRequest } from '@/api/schema';
import { useIsSignedIn } from '@/api/session';
import { applyServerErrors, DiscardDialog, useDiscardGuard } from '@/components/form';
import type { RootScreenProps } from '@/navigation/routes';

import { buildDefaultTitle, MAX_OPTION_COUNT, type OfferPollSource } from '../candidates';
import { usePollList, usePollUpdate } from '../hooks/pollQueries';
import { useMeetUpCandidates, useOfferCandidates, type CandidateList } from '../hooks/useCandidates';
import { useCreatePoll } from '../hooks/useCreatePoll';
import { CreatePollScreenView, NEW_POLL, type PollForm } from './CreatePollScreen.view';

type ScreenProps = RootScreenProps<'CreatePoll'>;

export function CreatePollScreen(props: ScreenProps) {
  const { source } = props.route.params;
  return 'meetUp' in source ? (
    <MeetUpPollEditor {...props} {...source} />
  ) : (
    <OfferPollEditor {...props} source={source} />
  );
}

function OfferPollEditor({ source, ...props }: ScreenProps & { source: OfferPollSource }) {
  return <PollEditor {...props} list={useOfferCandidates(source)} />;
}

function MeetUpPollEditor({ meetUp, ...props }: ScreenProps & { meetUp: MeetUpRequest }) {
  return <PollEditor {...props} list={useMeetUpCandidates(meetUp)} />;
}

function PollEditor({
  route,
  navigation,
  list: { selection, ...list },
}: ScreenProps & { list: CandidateList }) {
  const { t } = useTranslation('polls');
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const { data: polls = [] } = usePollList();
  const form = useForm<PollForm>({
    defaultValues: { target: NEW_POLL, title: buildDefaultTitle(route.params.source) },
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const { createPoll } = useCreatePoll();
  const addition = usePollUpdate((token: string, query) =>
    api.post('/polls/{token}/options', { path: { token }, query, body: selection }),
  );

  function openPoll(token: string) {
    guard.allowLeaving();
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) {
      navigation.replace('Poll', { token });
    }
  }

  function showFailure(error: unknown) {
    if (hasErrorCode(error, 'offer_expired')) {
      list.onRefresh();
      form.setError('root.server', { message: t('create.expired') });
    } else {
      applyServerErrors(form, error);
    }
  }

  const submitForm = form.handleSubmit(async ({ target, title }) => {
    if (target === NEW_POLL) {
      await createPoll({ title, ...selection }, openPoll).catch(showFailure);
    } else {
      await addition.mutateAsync(target).then(() => openPoll(target), showFailure);
    }
  });

  return (
    <>
      <CreatePollScreenView
        {...list}
        control={form.control}
        openPolls={polls.filter(
          poll => poll.isOwner && !poll.isClosed && poll.optionCount < MAX_OPTION_COUNT,
        )}
        isSignedIn={isSignedIn}
        isOffline={isOffline}
        isSubmitting={form.formState.isSubmitting}
        onSubmit={submitForm}
        onSignIn={() => navigation.navigate('SignIn')}
        onBack={navigation.goBack}
      />
      <DiscardDialog {...guard.dialogProps} />
    </>
  );
}
