import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';

import type { MergeSuggestion, TripSummary } from '@/api/schema';
import { showToast } from '@/components/common';
import { Button, Card, Column, IconTile, Row, Text, TextButton } from '@/components/ui';
import { formatDate } from '@/i18n/dates';

import { useMergeTrips, useTripUpdate } from '../api';

export function MergeSuggestionCard({
  suggestion,
  trips,
}: {
  suggestion: MergeSuggestion;
  trips: TripSummary[];
}) {
  const { t } = useTranslation('trips');
  const { tripId, otherTripId } = suggestion;
  const merge = useMergeTrips();
  const dismissal = useTripUpdate(api =>
    api.patch('/trips/{tripId}', { path: { tripId }, body: { isMergeSuggestionDismissed: true } }),
  );
  const [first, second] = trips
    .filter(({ id }) => id === tripId || id === otherTripId)
    .map(trip => `${trip.title} (${formatDate(trip.startDate)})`);
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={Merge} />
        <Column fill gap="xs">
          <Text variant="title">{t('list.mergeSuggestion.title')}</Text>
          <Text color="secondary">{t('list.mergeSuggestion.message', { first, second })}</Text>
          <Row wrap gap="md">
            <Button
              size="small"
              variant="secondary"
              label={t('list.mergeSuggestion.accept')}
              isLoading={merge.isPending}
              onPress={() => merge.mutate(suggestion, { onSuccess: () => showToast(t('detail.merged')) })}
            />
            <TextButton
              color="secondary"
              label={t('list.mergeSuggestion.dismiss')}
              onPress={dismissal.mutate}
            />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
