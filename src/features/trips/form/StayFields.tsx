import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form';

import { LocationField, ScheduleFields, type SegmentFieldsProps } from './fields';

export function StayFields({ kind, index, suggestedDate }: SegmentFieldsProps & { kind: 'hotel' | 'car' }) {
  const { t } = useTranslation('trips');
  const path = `${kind}.${index}` as const;
  const placeholder = t('form.optional');
  return (
    <>
      <FormTextField
        name={`${path}.name`}
        label={t(`form.${kind}.name`)}
        rules={{ required: t(`form.${kind}.nameRequired`) }}
        autoCapitalize="words"
      />
      <LocationField kind={kind} name={`${path}.startLocation`} label={t(`form.${kind}.startLocation`)} />
      <FormTextField
        name={`${path}.address`}
        label={t('form.address')}
        placeholder={placeholder}
        autoCapitalize="words"
      />
      {kind === 'car' && (
        <LocationField
          kind="car"
          name={`${path}.endLocation`}
          label={t('form.car.endLocation')}
          emptyLabel={t('form.sameLocation')}
        />
      )}
      <ScheduleFields kind={kind} index={index} suggestedDate={suggestedDate} />
      {kind === 'car' ? (
        <FormTextField name={`${path}.vehicle`} label={t('form.vehicle')} placeholder={placeholder} />
      ) : (
        <FormTextField name={`${path}.room`} label={t('segment.room')} placeholder={placeholder} />
      )}
      <FormTextField
        name={`${path}.phone`}
        label={t('form.phone')}
        placeholder={placeholder}
        inputMode="tel"
      />
    </>
  );
}
