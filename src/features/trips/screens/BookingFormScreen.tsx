import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SavedBooking } from '@/api/schema';
import { showToast } from '@/components/common';
import { applyServerErrors, DiscardDialog, useDiscardGuard } from '@/components/form';
import { useResolveMail } from '@/features/mail-import';
import type { RootScreenProps } from '@/navigation/routes';

import { useTripsMutation } from '../api';
import { buildFormValues, type BookingFormValues } from '../form/bookingForm';
import { buildBookingRequest, renameFieldErrors } from '../form/bookingRequest';
import { convertMailPrefill } from '../form/mailPrefill';
import { BookingFormScreenView } from './BookingFormScreen.view';

export function BookingFormScreen({ route, navigation }: RootScreenProps<'BookingForm'>) {
  const { t } = useTranslation('trips');
  const { bookingId, prefill, mail, suggestedDate } = route.params;
  const form = useForm({ defaultValues: buildFormValues(mail ? convertMailPrefill(mail.prefill) : prefill) });
  const guard = useDiscardGuard(form.formState.isDirty);
  const resolveMail = useResolveMail();
  const saving = useTripsMutation(
    (api, values: BookingFormValues) => {
      const body = buildBookingRequest(values);
      return bookingId
        ? api.put('/bookings/{bookingId}', { path: { bookingId }, body })
        : api.post('/bookings/manual', { body });
    },
    error => applyServerErrors(form, renameFieldErrors(error, form.getValues('kind'))),
  );

  function openTrip({ id, tripId }: SavedBooking) {
    if (mail) {
      resolveMail(mail.id, id);
    }
    guard.allowLeaving();
    showToast(t('form.saved'));
    navigation.popTo('TripDetail', { tripId });
  }

  return (
    <>
      <BookingFormScreenView
        form={form}
        isEditing={bookingId !== undefined}
        isSaving={saving.isPending}
        suggestedDate={suggestedDate}
        onSave={form.handleSubmit(values => saving.mutate(values, { onSuccess: openTrip }))}
        onBack={navigation.goBack}
      />
      <DiscardDialog {...guard.dialogProps} />
    </>
  );
}
