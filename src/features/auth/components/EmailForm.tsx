import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyServerErrors, FormError, FormTextField } from '@/components/form';
import { Button, Column } from '@/components/ui';

const MAX_EMAIL_LENGTH = 254;

interface EmailFormProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ initialEmail, onSubmit }: EmailFormProps) {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { email: initialEmail } });
  const { isSubmitting } = form.formState;
  const submitForm = form.handleSubmit(({ email }) =>
    onSubmit(email.trim()).catch(error => applyServerErrors(form, error)),
  );
  return (
    <Column gap="md">
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.label')}
        rules={{ required: t('email.required') }}
        placeholder={t('email.placeholder')}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={isSubmitting ? undefined : submitForm}
      />
      <FormError control={form.control} />
      <Button label={t('email.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </Column>
  );
}
