import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PollSummary } from '@/api/schema';
import {
  ErrorCard,
  OfflineBanner,
  Screen,
  ScreenBody,
  ScreenFooter,
  StackHeader,
  StateCard,
} from '@/components/common';
import { FormError, FormPickerField, FormTextField } from '@/components/form';
import { Button, Card, Row, Text, TextButton } from '@/components/ui';
import { SignedOutCard } from '@/features/auth';

import { MAX_OPTION_COUNT, type Candidate } from '../candidates';
import { CandidateCard } from '../components/CandidateCard';
import { OptionsSkeleton } from '../components/OptionsSkeleton';
import type { CandidateList } from '../hooks/useCandidates';

export const NEW_POLL = 'new';
const MAX_TITLE_LENGTH = 80;

export interface PollForm {
  /** NEW_POLL, or the token of the poll that receives the options. */
  target: string;
  title: string;
}

export interface CreatePollScreenViewProps extends Omit<CandidateList, 'selection'> {
  control: Control<PollForm>;
  /** The user's polls that can take more options. */
  openPolls: PollSummary[];
  isSignedIn: boolean;
  isOffline: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
  onSignIn: () => void;
  onBack: () => void;
}

export function CreatePollScreenView(props: CreatePollScreenViewProps) {
  const { t } = useTranslation('polls');
  const { candidates = [] } = props;
  return (
    <Screen>
      <StackHeader title={t('create.title')} subtitle={t('create.subtitle')} onBack={props.onBack} />
      {props.isOffline && candidates.length > 0 && <OfflineBanner />}
      {props.isSignedIn && candidates.length > 0 ? (
        <Form {...props} candidates={candidates} />
      ) : (
        <ScreenBody>
          <UnavailableForm {...props} />
        </ScreenBody>
      )}
    </Screen>
  );
}

function UnavailableForm({
  candidates,
  error,
  isSignedIn,
  onRefresh,
  onSignIn,
  onBack,
}: CreatePollScreenViewProps) {
  const { t } = useTranslation(['polls', 'common']);
  if (!isSignedIn) {
    return (
      <SignedOutCard
        icon={Users}
        title={t('create.signedOut.title')}
        message={t('create.signedOut.message')}
        onSignIn={onSignIn}
      />
    );
  }
  if (!candidates) {
    return error ? <ErrorCard error={error} onRetry={onRefresh} /> : <OptionsSkeleton />;
  }
  const action = { label: t('common:back'), onPress: onBack };
  return (
    <StateCard
      icon={SearchX}
      title={t('create.empty.title')}
      message={t('create.empty.message')}
      action={action}
    />
  );
}

function Form(props: CreatePollScreenViewProps & { candidates: Candidate[] }) {
  const { control, candidates, selectedIds, openPolls } = props;
  const { t } = useTranslation('polls');
  const target = useWatch({ control, name: 'target' });
  const maxCount = MAX_OPTION_COUNT - (openPolls.find(poll => poll.token === target)?.optionCount ?? 0);
  const hasSelectedDeal = candidates.some(
    ({ id, item }) =>
      selectedIds.includes(id) && item.kind !== 'meetUp' && item.snapshot.offer.dealType !== 'none',
  );

  function toggleCandidate({ id }: Candidate) {
    const otherIds = selectedIds.filter(selectedId => selectedId !== id);
    props.onSelectionChange(selectedIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <>
      <ScreenBody keyboardDismissMode="on-drag">
        <Card>
          {openPolls.length > 0 && (
            <FormPickerField
              control={control}
              name="target"
              label={t('create.target')}
              options={[
                { value: NEW_POLL, label: t('create.newPoll') },
                ...openPolls.map(poll => ({
                  value: poll.token,
                  label: poll.title,
                  detail: t('optionCount', { count: poll.optionCount }),
                })),
              ]}
            />
          )}
          {target === NEW_POLL && (
            <FormTextField
              control={control}
              name="title"
              label={t('create.question')}
              rules={{ required: t('create.questionRequired') }}
              maxLength={MAX_TITLE_LENGTH}
              returnKeyType="done"
            />
          )}
        </Card>
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="title" role="heading">
            {t('create.choose')}
          </Text>
          <Text color="caption" isTabular>
            {t('create.selectedCount', { count: selectedIds.length, maxCount })}
          </Text>
        </Row>
        {candidates.map(candidate => (
          <CandidateCard
            key={candidate.id}
            candidate={candidate}
            isSelected={selectedIds.includes(candidate.id)}
            disabled={selectedIds.length >= maxCount && !selectedIds.includes(candidate.id)}
            onPress={() => toggleCandidate(candidate)}
          />
        ))}
        {props.onShowMore && <TextButton label={t('create.showMore')} onPress={props.onShowMore} />}
      </ScreenBody>
      <ScreenFooter>
        <FormError control={control} />
        {hasSelectedDeal && (
          <Text variant="caption" color="caption" isCompact>
            {t('create.dealNote')}
          </Text>
        )}
        <Button
          icon={target === NEW_POLL ? Share : undefined}
          label={t(target === NEW_POLL ? 'create.submit' : 'create.add')}
          isCompact
          isLoading={props.isSubmitting}
          disabled={selectedIds.length === 0}
          onPress={props.onSubmit}
        />
      </ScreenFooter>
    </>
  );
}
