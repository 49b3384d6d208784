import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TravellerDetail } from '@/api/schema';
import { useAccountId } from '@/api/session';
import { showErrorToast, showToast } from '@/components/common';
import { applyServerErrors, DiscardDialog, useDiscardGuard } from '@/components/form';
import { ConfirmDialog } from '@/components/modals';
import type { RootScreenProps } from '@/navigation/routes';

import { useDeleteTraveller, useSaveTraveller, useTraveller } from '../api';
import { buildFormValues, buildTravellerInput, type TravellerFormValues } from '../travellerForm';
import { TravellerFormScreenView, TravellerLoadingView } from './TravellerFormScreen.view';

export function TravellerFormScreen({ route, navigation }: RootScreenProps<'TravellerForm'>) {
  const travellerId = route.params?.travellerId;
  const accountId = useAccountId();
  const query = useTraveller(travellerId);
  if (travellerId && !query.data) {
    return <TravellerLoadingView error={query.error} onRetry={query.refetch} onBack={navigation.goBack} />;
  }
  // The key drops the input if the session expires and another account signs in.
  return <TravellerEditor key={accountId} traveller={query.data} navigation={navigation} />;
}

interface TravellerEditorProps extends Pick<RootScreenProps<'TravellerForm'>, 'navigation'> {
  traveller?: TravellerDetail;
}

function TravellerEditor({ traveller, navigation }: TravellerEditorProps) {
  const { t } = useTranslation('travellers');
  const form = useForm({ defaultValues: buildFormValues(traveller) });
  const guard = useDiscardGuard(form.formState.isDirty);
  const saveMutation = useSaveTraveller(traveller?.id);
  const deleteMutation = useDeleteTraveller();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  function closeWithToast(message: string) {
    showToast(message);
    guard.allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveTraveller(values: TravellerFormValues) {
    try {
      await saveMutation.mutateAsync(buildTravellerInput(values));
      closeWithToast(t('form.saved'));
    } catch (error) {
      applyServerErrors(form, error);
    }
  }

  function deleteTraveller(travellerId: string) {
    deleteMutation.mutate(travellerId, {
      onSuccess: () => closeWithToast(t('remove.done')),
      onError: showErrorToast,
      onSettled: () => setIsDeleteDialogOpen(false),
    });
  }

  return (
    <>
      <TravellerFormScreenView
        form={form}
        traveller={traveller}
        onSave={form.handleSubmit(saveTraveller)}
        onDelete={() => setIsDeleteDialogOpen(true)}
        onBack={navigation.goBack}
      />
      <DiscardDialog {...guard.dialogProps} />
      {traveller && (
        <ConfirmDialog
          isOpen={isDeleteDialogOpen}
          title={t('remove.title', { name: traveller.firstName })}
          message={t('remove.message')}
          cancelLabel={t('remove.cancel')}
          confirm={{
            label: t('remove.confirm'),
            variant: 'danger',
            isLoading: deleteMutation.isPending,
            onPress: () => deleteTraveller(traveller.id),
          }}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}
