import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form';

import type { BookingFormValues } from './bookingForm';
import { FieldPair, LocationField, ScheduleFields, type SegmentFieldsProps } from './fields';
import { FlightLookup } from './FlightLookup';

export const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, maxLength: 40 } as const;

export function FlightFields({ index, suggestedDate }: SegmentFieldsProps) {
  const { t } = useTranslation('trips');
  const path = `flight.${index}` as const;
  const { defaultValues } = useFormState<BookingFormValues>();
  // The first flight's reference is the booking's, unless an import gave it another one.
  const hasOwnReference =
    index > 0 || Boolean(defaultValues?.flight?.some(flight => flight?.confirmationCode));
  const seatField = (
    <FormTextField
      name={`${path}.seat`}
      label={t('segment.seat')}
      placeholder={t('form.optional')}
      {...CODE_INPUT_PROPS}
    />
  );
  return (
    <>
      <FormTextField
        name={`${path}.flightNumber`}
        label={t('form.flightNumber.label')}
        placeholder={t('form.flightNumber.placeholder')}
        rules={{ required: t('form.flightNumber.required') }}
        {...CODE_INPUT_PROPS}
      />
      <ScheduleFields kind="flight" index={index} suggestedDate={suggestedDate} endpoints={['start']} />
      <FlightLookup index={index} />
      <LocationField kind="flight" name={`${path}.startLocation`} label={t('form.flight.startLocation')} />
      <LocationField kind="flight" name={`${path}.endLocation`} label={t('form.flight.endLocation')} />
      <ScheduleFields kind="flight" index={index} suggestedDate={suggestedDate} endpoints={['end']} />
      {hasOwnReference ? (
        <FieldPair>
          <FormTextField
            name={`${path}.confirmationCode`}
            label={t('form.flightReference.label')}
            placeholder={t('form.flightReference.placeholder')}
            {...CODE_INPUT_PROPS}
          />
          {seatField}
        </FieldPair>
      ) : (
        seatField
      )}
    </>
  );
}
