import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField, FormHeading, FormTextField, PrivacyNote } from '@/components/form';
import { Card } from '@/components/ui';
import { addToDate, getToday } from '@/i18n/dates';

import type { TravellerFormValues } from '../travellerForm';
import { NationalityField } from './NationalityField';

const NAME_INPUT_PROPS = { maxLength: 60, autoCapitalize: 'words', autoCorrect: false } as const;
const MAX_PASSPORT_INPUT_LENGTH = 40;
const SUGGESTED_AGE_MONTHS = 30 * 12;

interface TravellerFieldsProps {
  form: UseFormReturn<TravellerFormValues>;
  savedNationalityName?: string;
}

export function TravellerFields({ form: { control, setFocus }, savedNationalityName }: TravellerFieldsProps) {
  const { t } = useTranslation('travellers');
  return (
    <>
      <Card>
        <FormHeading title={t('form.details')} hint={t('form.detailsHint')} />
        <FormTextField
          control={control}
          name="firstName"
          label={t('fields.firstName')}
          rules={{ required: t('required.firstName') }}
          autoComplete="given-name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('lastName')}
          {...NAME_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="lastName"
          label={t('fields.lastName')}
          rules={{ required: t('required.lastName') }}
          autoComplete="family-name"
          returnKeyType="done"
          {...NAME_INPUT_PROPS}
        />
        <FormDateField
          control={control}
          name="birthDate"
          label={t('fields.birthDate')}
          rules={{ required: t('required.birthDate') }}
          maxDate={getToday()}
          suggestedValue={addToDate(getToday(), -SUGGESTED_AGE_MONTHS, 'months')}
          startsWithYear
        />
        <NationalityField control={control} savedName={savedNationalityName} />
      </Card>
      <Card>
        <FormHeading title={t('form.passport')} hint={t('passport.purpose')} />
        <FormTextField
          control={control}
          name="passportNo"
          label={t('fields.passportNo')}
          maxLength={MAX_PASSPORT_INPUT_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <FormDateField
          control={control}
          name="passportExpiry"
          label={t('fields.passportExpiry')}
          minDate={getToday()}
          startsWithYear
          isClearable
        />
        <PrivacyNote message={t('form.encrypted')} />
      </Card>
    </>
  );
}
