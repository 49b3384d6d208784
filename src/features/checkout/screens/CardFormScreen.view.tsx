import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody, ScreenFooter, StackHeader } from '@/components/common';
import { FormError, PrivacyNote } from '@/components/form';
import { Button, Card } from '@/components/ui';

import type { CardFormValues } from '../cards/cardEntry';
import { CardFields } from '../cards/CardFields';

interface CardFormScreenViewProps {
  form: UseFormReturn<CardFormValues>;
  onSave: () => void;
  onBack: () => void;
}

export function CardFormScreenView({ form, onSave, onBack }: CardFormScreenViewProps) {
  const { t } = useTranslation('checkout');
  return (
    <Screen>
      <StackHeader title={t('cards.add')} onBack={onBack} />
      <ScreenBody>
        <Card>
          <CardFields form={form} onSubmit={onSave} />
          <PrivacyNote message={t('cards.form.privacy')} />
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <FormError control={form.control} />
        <Button label={t('cards.form.save')} isLoading={form.formState.isSubmitting} onPress={onSave} />
      </ScreenFooter>
    </Screen>
  );
}
