import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountId } from '@/api/session';
import { showToast } from '@/components/common';
import { applyServerErrors, DiscardDialog, useDiscardGuard } from '@/components/form';
import type { RootScreenProps } from '@/navigation/routes';

import { useSaveCard } from '../cards/api';
import { buildCardEntry, EMPTY_CARD_FORM, type CardFormValues } from '../cards/cardEntry';
import { CardFormScreenView } from './CardFormScreen.view';

export function CardFormScreen(props: RootScreenProps<'CardForm'>) {
  // The key drops the input if the session expires and another account signs in.
  return <CardEditor key={useAccountId()} {...props} />;
}

function CardEditor({ navigation }: RootScreenProps<'CardForm'>) {
  const { t } = useTranslation('checkout');
  const form = useForm({ defaultValues: EMPTY_CARD_FORM });
  const guard = useDiscardGuard(form.formState.isDirty);
  const saveCard = useSaveCard();

  async function submitCard(values: CardFormValues) {
    try {
      await saveCard(buildCardEntry(values));
    } catch (error) {
      applyServerErrors(form, error);
      return;
    }
    showToast(t('cards.form.saved'));
    guard.allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <CardFormScreenView form={form} onSave={form.handleSubmit(submitCard)} onBack={navigation.goBack} />
      <DiscardDialog {...guard.dialogProps} />
    </>
  );
}
