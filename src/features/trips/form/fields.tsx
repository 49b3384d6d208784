/** The fields that flights, hotels and cars have in common. */
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/api/schema';
import { FormDateField, FormTimeField, PickerField } from '@/components/form';
import { Column, Row } from '@/components/ui';
import { LocationPopup } from '@/features/search';

import { useIsNarrow } from '../hooks/useIsNarrow';
import type { SegmentKind } from '../segments';
import { buildLocationValue, type BookingFormValues } from './bookingForm';

type SegmentPath = `${SegmentKind}.${number}`;

/** Two fields side by side, or stacked in a narrow window. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  if (useIsNarrow()) {
    return <Column gap="md">{children}</Column>;
  }
  return (
    <Row gap="sm" align="flex-start">
      <View style={styles.firstField}>{children[0]}</View>
      <Column fill>{children[1]}</Column>
    </Row>
  );
}

interface LocationFieldProps {
  kind: SegmentKind;
  name: `${SegmentPath}.${'startLocation' | 'endLocation'}`;
  label: string;
  /** Makes the field optional, and says what an empty value means. */
  emptyLabel?: string;
}

export function LocationField({ kind, name, label, emptyLabel }: LocationFieldProps) {
  const { t } = useTranslation('trips');
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController<BookingFormValues, typeof name>({
    name,
    rules: { required: !emptyLabel && t(`form.${kind}.locationRequired`) },
  });

  function selectLocation(location: Location) {
    setIsOpen(false);
    field.onChange(buildLocationValue(location));
  }

  return (
    <>
      <PickerField
        label={label}
        icon={MapPin}
        value={field.value?.label}
        placeholder={emptyLabel}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={emptyLabel ? () => field.onChange(null) : undefined}
      />
      <LocationPopup
        kind={kind}
        isAirportRequired={kind === 'flight'}
        isOpen={isOpen}
        title={label}
        onSelect={selectLocation}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export interface SegmentFieldsProps {
  index: number;
  /** Where the calendar opens while the start date is empty. */
  suggestedDate?: string;
}

interface ScheduleFieldsProps extends SegmentFieldsProps {
  kind: SegmentKind;
  endpoints?: ('start' | 'end')[];
}

export function ScheduleFields({
  kind,
  index,
  suggestedDate,
  endpoints = ['start', 'end'],
}: ScheduleFieldsProps) {
  const { t } = useTranslation('trips');
  const startDate: string = useWatch({ name: `${kind}.${index}.startDate` });
  return endpoints.map(endpoint => (
    <FieldPair key={endpoint}>
      <FormDateField
        name={`${kind}.${index}.${endpoint}Date`}
        label={t(`form.${kind}.${endpoint}Date`)}
        suggestedValue={startDate || suggestedDate}
        rules={{ required: t('form.dateRequired') }}
      />
      <FormTimeField
        name={`${kind}.${index}.${endpoint}Time`}
        label={t(`form.${kind}.${endpoint}Time`)}
        rules={{ required: t('form.timeRequired') }}
      />
    </FieldPair>
  ));
}

const styles = StyleSheet.create({ firstField: { flex: 1.25 } });
