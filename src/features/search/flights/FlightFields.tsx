import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Location } from '@/api/schema';
import { Row, TextButton } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

import { SearchSteps, type SearchStep } from '../components/SearchSteps';
import { formatPickedDates } from '../formPickers';
import { formatPartySize } from './describeFlightSearch';
import type { FlightField, FlightFieldErrors, FlightForm } from './flightForm';
import { FlightPickers, type FlightPickerName } from './FlightPickers';

interface FlightFieldsProps {
  form: FlightForm;
  errors: FlightFieldErrors;
  onChange: (form: FlightForm) => void;
}

export function FlightFields({ form, errors, onChange }: FlightFieldsProps) {
  const { t } = useTranslation('search');
  const [openPicker, setOpenPicker] = useState<FlightPickerName | null>(null);

  function bindField(field: FlightField) {
    return { error: errors[field], onPress: () => setOpenPicker(field) };
  }

  function describeLocation(location: Location | null) {
    return {
      value: location?.city,
      valueDetail: location?.kind === 'city' ? t('locations.allAirports') : location?.code,
    };
  }

  const steps: SearchStep[] = [
    {
      ...bindField('origin'),
      ...describeLocation(form.origin),
      label: t('from'),
      placeholder: t('originPlaceholder'),
      icon: ArrowUpDown,
      iconAction: {
        label: t('swap'),
        onPress: () => onChange({ ...form, origin: form.destination, destination: form.origin }),
      },
    },
    {
      ...bindField('destination'),
      ...describeLocation(form.destination),
      label: t('to'),
      placeholder: t('destinationPlaceholder'),
      icon: MapPin,
    },
    {
      ...bindField('dates'),
      label: t('dates'),
      value: formatTravelDates(form),
      placeholder: t('datesPlaceholder'),
      icon: CalendarDays,
    },
    {
      ...bindField('party'),
      label: t('travellers'),
      value: joinDetails(formatPartySize(form.party), t(`cabins.${form.party.cabin}`)),
      icon: UserRound,
    },
  ];

  return (
    <>
      <Row wrap style={styles.options}>
        <TextButton
          label={t(`tripType.${form.tripType}`)}
          color="secondary"
          trailingIcon={ChevronDown}
          onPress={() => setOpenPicker('tripType')}
        />
        <TextButton
          label={t('bags.count', { count: form.checkedBags })}
          color="secondary"
          trailingIcon={ChevronDown}
          onPress={() => setOpenPicker('checkedBags')}
        />
      </Row>
      <SearchSteps steps={steps} />
      <FlightPickers
        form={form}
        openPicker={openPicker}
        onOpenPickerChange={setOpenPicker}
        onChange={onChange}
      />
    </>
  );
}

function formatTravelDates({ tripType, dates }: FlightForm): string | undefined {
  return dates && tripType === 'oneWay'
    ? formatDate(dates.startDate, 'withWeekday')
    : formatPickedDates(dates);
}

const styles = StyleSheet.create({ options: { columnGap: spacing.lg } });
