import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/form';
import { OptionSearchPopup } from '@/components/modals';

import { useCountries } from '../api';
import { COUNTRY_ALIASES } from '../countryAliases';
import type { TravellerFormValues } from '../travellerForm';

interface NationalityFieldProps {
  control: Control<TravellerFormValues>;
  /** Shown until the countries have loaded. */
  savedName?: string;
}

export function NationalityField({ control, savedName }: NationalityFieldProps) {
  const { t } = useTranslation('travellers');
  const countries = useCountries();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'nationality',
    rules: { required: t('required.nationality') },
  });

  function selectCountry(code: string) {
    setIsOpen(false);
    field.onChange(code);
  }

  return (
    <>
      <PickerField
        label={t('fields.nationality')}
        value={countries.data?.find(({ code }) => code === field.value)?.name ?? savedName}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSearchPopup
        isOpen={isOpen}
        title={t('fields.nationality')}
        options={countries.data?.map(({ code, name }) => ({
          value: code,
          label: name,
          aliases: COUNTRY_ALIASES[code],
        }))}
        error={countries.error}
        value={field.value}
        onRetry={countries.refetch}
        onSelect={selectCountry}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
