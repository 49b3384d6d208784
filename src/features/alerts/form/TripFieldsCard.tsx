import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, SegmentedControl } from '@/components/ui';
import {
  describeFlightLocation,
  describePickedLocation,
  formatOccupancy,
  formatPartySize,
  formatPickedDates,
  SearchOptions,
  SearchSteps,
  type SearchStep,
} from '@/features/search';
import { formatDate } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

import { formatFlexibleDates } from '../describeAlert';
import { buildDateFields, type AlertField, type AlertForm, type AlertFormErrors } from './alertForm';
import { AlertPickers, type AlertPickerName } from './AlertPickers';

type StepField = Exclude<AlertField, 'targetPrice'>;

const TYPE_OPTIONS = [
  { value: 'flight', icon: Plane },
  { value: 'region', icon: Globe },
  { value: 'hotel', icon: BedDouble },
] as const;

const STEP_FIELDS: Record<AlertForm['type'], StepField[]> = {
  flight: ['origin', 'destination', 'dates', 'party'],
  region: ['origin', 'region', 'dates', 'party'],
  hotel: ['hotelLocation', 'dates', 'occupancy'],
};

interface TripFieldsCardProps {
  form: AlertForm;
  errors: AlertFormErrors;
  onChange: (form: AlertForm) => void;
}

export function TripFieldsCard({ form, errors, onChange }: TripFieldsCardProps) {
  const { t } = useTranslation(['search', 'hotels', 'alerts']);
  const [openPicker, setOpenPicker] = useState<AlertPickerName | null>(null);
  const stepsByField: Record<StepField, Omit<SearchStep, 'onPress'>> = {
    origin: {
      ...describeFlightLocation(form.origin),
      label: t('from'),
      placeholder: t('originPlaceholder'),
      icon: PlaneTakeoff,
    },
    destination: {
      ...describeFlightLocation(form.destination),
      label: t('to'),
      placeholder: t('destinationPlaceholder'),
      icon: MapPin,
    },
    region: {
      value: form.region ? t(`alerts:regions.${form.region}`) : undefined,
      label: t('to'),
      placeholder: t('alerts:form.regionPlaceholder'),
      icon: Globe,
    },
    hotelLocation: {
      ...describePickedLocation(form.hotelLocation),
      label: t('hotels:form.destination'),
      placeholder: t('hotels:form.destinationPlaceholder'),
      icon: MapPin,
    },
    dates: {
      value: formatFormDates(form),
      label: t('dates'),
      placeholder: t('datesPlaceholder'),
      icon: CalendarDays,
    },
    party: {
      value: joinDetails(formatPartySize(form.party), t(`cabins.${form.party.cabin}`)),
      label: t('travellers'),
      icon: UserRound,
    },
    occupancy: { value: formatOccupancy(form.occupancy), label: t('hotels:form.occupancy'), icon: UserRound },
  };

  return (
    <Card style={styles.card}>
      <SegmentedControl
        options={TYPE_OPTIONS.map(option => ({ ...option, label: t(`alerts:form.types.${option.value}`) }))}
        value={form.type}
        onChange={type => onChange({ ...form, type })}
      />
      {form.type !== 'hotel' && (
        <SearchOptions
          options={[
            { label: t(`tripType.${form.tripType}`), onPress: () => setOpenPicker('tripType') },
            {
              label: t('bags.count', { count: form.checkedBags }),
              onPress: () => setOpenPicker('checkedBags'),
            },
          ]}
        />
      )}
      <SearchSteps
        steps={STEP_FIELDS[form.type].map(field => ({
          ...stepsByField[field],
          error: errors[field],
          onPress: () => setOpenPicker(field),
        }))}
      />
      <AlertPickers
        form={form}
        openPicker={openPicker}
        onOpenPickerChange={setOpenPicker}
        onChange={onChange}
      />
    </Card>
  );
}

function formatFormDates(form: AlertForm): string | undefined {
  const fields = buildDateFields(form);
  if (!fields) {
    return undefined;
  }
  return fields.flexibleMonth === undefined
    ? (formatPickedDates(fields) ?? formatDate(fields.startDate, 'withWeekday'))
    : formatFlexibleDates(fields.flexibleMonth, fields.nights);
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingBottom: spacing.xs } });
