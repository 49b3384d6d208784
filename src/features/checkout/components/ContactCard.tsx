import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormHeading, FormTextField } from '@/components/form';
import { Card } from '@/components/ui';

/** The paths are those of the booking request, so that the server's field errors find their fields. */
export interface ContactFormValues {
  contact: { email: string; phone: string };
}

export function ContactCard({
  control,
  providerName,
}: {
  control: Control<ContactFormValues>;
  providerName: string;
}) {
  const { t } = useTranslation('checkout');
  return (
    <Card>
      <FormHeading title={t('contact.title')} hint={t('contact.hint', { provider: providerName })} />
      <FormTextField
        control={control}
        name="contact.email"
        label={t('contact.email')}
        rules={{ required: t('contact.emailRequired') }}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
      />
      <FormTextField
        control={control}
        name="contact.phone"
        label={t('contact.phone')}
        placeholder={t('contact.phonePlaceholder')}
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
      />
    </Card>
  );
}
