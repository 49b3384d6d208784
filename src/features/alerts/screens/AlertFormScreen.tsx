import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '@/api/currency';
import { getErrorMessage, getFieldErrors } from '@/api/errors';
import { showToast } from '@/components/common';
import { DiscardDialog, useDiscardGuard } from '@/components/form';
import type { RootScreenProps } from '@/navigation/routes';

import { findMatchingAlert } from '../alertSearches';
import { useAlerts, useSaveAlert } from '../api';
import {
  buildAlertForm,
  buildAlertRequest,
  buildTripFields,
  EMPTY_ALERT_FORM,
  findFormErrors,
  mapServerErrors,
  type AlertForm,
} from '../form/alertForm';
import { AlertFormScreenView } from './AlertFormScreen.view';

export function AlertFormScreen({ route, navigation }: RootScreenProps<'AlertForm'>) {
  const alert = route.params?.alert;
  const { t } = useTranslation('alerts');
  const initialForm = alert ? buildAlertForm(alert) : EMPTY_ALERT_FORM;
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const guard = useDiscardGuard(
    JSON.stringify({ ...form, type: initialForm.type }) !== JSON.stringify(initialForm),
  );
  const saving = useSaveAlert(alert?.id);
  const userCurrency = useCurrency();
  const currency = alert?.currency ?? userCurrency;
  const serverErrors = mapServerErrors(getFieldErrors(saving.error));
  const hasFormLevelError = saving.isError && !Object.values(serverErrors).some(Boolean);
  const otherAlerts = useAlerts().data?.filter(other => other.active && other.id !== alert?.id) ?? [];

  function findNotice(): string | undefined {
    const tripFields = buildTripFields(form);
    if (!tripFields || saving.isPending || saving.isSuccess) {
      return undefined;
    }
    if (findMatchingAlert(otherAlerts, tripFields)) {
      return t('form.duplicateNotice');
    }
    return alert && !findMatchingAlert([alert], tripFields) ? t('form.historyNotice') : undefined;
  }

  function changeForm(changedForm: AlertForm) {
    setForm(changedForm);
    if (saving.isError) {
      saving.reset();
    }
  }

  function submitForm() {
    setHasSubmitted(true);
    const request = buildAlertRequest(form, currency);
    if (request) {
      saving.mutate(request, {
        onSuccess() {
          showToast(t(alert ? 'form.saved' : 'watch.done'));
          guard.allowLeaving();
          navigation.goBack();
        },
      });
    }
  }

  return (
    <>
      <AlertFormScreenView
        form={form}
        errors={{ ...serverErrors, ...(hasSubmitted && findFormErrors(form)) }}
        errorMessage={hasFormLevelError ? getErrorMessage(saving.error) : undefined}
        notice={findNotice()}
        currency={currency}
        isEditing={alert !== undefined}
        isSaving={saving.isPending}
        onChange={changeForm}
        onSubmit={submitForm}
        onBack={navigation.goBack}
      />
      <DiscardDialog {...guard.dialogProps} />
    </>
  );
}
