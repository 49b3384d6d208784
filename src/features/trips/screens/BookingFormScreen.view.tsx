import { FormProvider, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody, ScreenFooter, StackHeader } from '@/components/common';
import { FormError, FormTextField } from '@/components/form';
import { Button, Card, Column, FieldError, SegmentedControl, Text } from '@/components/ui';

import { KIND_STYLES } from '../components/kindStyles';
import type { BookingFormValues } from '../form/bookingForm';
import { CODE_INPUT_PROPS } from '../form/FlightFields';
import { SegmentCards } from '../form/SegmentCards';
import { SEGMENT_KINDS } from '../segments';

const MAX_NOTES_LENGTH = 200;

interface BookingFormScreenViewProps {
  form: UseFormReturn<BookingFormValues>;
  isEditing: boolean;
  isSaving: boolean;
  suggestedDate?: string;
  onSave: () => void;
  onBack: () => void;
}

export function BookingFormScreenView({
  form,
  isEditing,
  isSaving,
  suggestedDate,
  onSave,
  onBack,
}: BookingFormScreenViewProps) {
  const { t } = useTranslation('trips');
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  const kind = kindField.value;
  return (
    <FormProvider {...form}>
      <Screen>
        <StackHeader
          title={t(isEditing ? 'segment.edit' : 'addBooking')}
          subtitle={t('form.localTimes')}
          onBack={onBack}
        />
        <ScreenBody>
          {!isEditing && (
            <SegmentedControl
              options={SEGMENT_KINDS.map(value => ({
                value,
                label: t(`kinds.${value}`),
                icon: KIND_STYLES[value].icon,
              }))}
              value={kind}
              onChange={kindField.onChange}
            />
          )}
          <SegmentCards key={kind} kind={kind} suggestedDate={suggestedDate} />
          <Card>
            <Column gap="md">
              <Text variant="title" role="heading">
                {t('form.bookingTitle')}
              </Text>
              <FormTextField
                name="confirmationCode"
                label={t('segment.reference')}
                placeholder={t('form.optional')}
                {...CODE_INPUT_PROPS}
              />
              <FormTextField
                name="travellerNames"
                label={t('segment.travellers')}
                placeholder={t('form.travellersPlaceholder')}
                autoCapitalize="words"
                autoCorrect={false}
              />
              <FormTextField
                name="notes"
                label={t('segment.notes')}
                placeholder={t('form.optional')}
                maxLength={MAX_NOTES_LENGTH}
              />
            </Column>
          </Card>
        </ScreenBody>
        <ScreenFooter>
          <Column gap="sm">
            <FormError />
            {/* The fields with errors may be scrolled out of view. */}
            <FieldError message={form.formState.errors[kind] && t('form.hasErrors')} />
            <Button label={t('form.save')} isLoading={isSaving} onPress={onSave} />
          </Column>
        </ScreenFooter>
      </Screen>
    </FormProvider>
  );
}
