import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TripSummary } from '@/api/schema';
import { applyServerErrors, FormError, FormTextField } from '@/components/form';
import { Popup, PopupBody } from '@/components/modals';
import { Column } from '@/components/ui';

import { useTripUpdate } from '../api';

const MAX_TITLE_LENGTH = 80;

interface RenameFormProps {
  trip: TripSummary;
  onClose: () => void;
}

export function RenameTripPopup({ isOpen, ...formProps }: RenameFormProps & { isOpen: boolean }) {
  const { t } = useTranslation('trips');
  return (
    <Popup isOpen={isOpen} title={t('detail.rename')} onClose={formProps.onClose}>
      <RenameForm {...formProps} />
    </Popup>
  );
}

function RenameForm({ trip, onClose }: RenameFormProps) {
  const { t } = useTranslation('trips');
  const form = useForm({ defaultValues: { title: trip.title } });
  const renaming = useTripUpdate(
    (api, body: { title: string }) => api.patch('/trips/{tripId}', { path: { tripId: trip.id }, body }),
    error => applyServerErrors(form, error),
  );
  const submitForm = form.handleSubmit(values => renaming.mutate(values, { onSuccess: onClose }));
  return (
    <PopupBody action={{ label: t('detail.save'), isLoading: renaming.isPending, onPress: submitForm }}>
      <Column gap="md">
        <FormTextField
          control={form.control}
          name="title"
          label={t('detail.name')}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <FormError control={form.control} />
      </Column>
    </PopupBody>
  );
}
