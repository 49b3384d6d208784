import SystemPicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Popup, PopupBody } from '@/components/modals';
import { getRegionalSettings } from '@/i18n/regionalSettings';
import { useTheme } from '@/theme';

import type { DateTimePickerProps } from '../dateTimePicker';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
// A fixed day, because today may lack an hour when daylight saving time starts.
const TIME_BASE_DATE = '2024-01-10';

function buildPickerOptions({ mode, initialValue, minDate, maxDate }: DateTimePickerProps) {
  return {
    mode,
    value: moment(mode === 'date' ? `${initialValue}T12:00` : `${TIME_BASE_DATE}T${initialValue}`).toDate(),
    minimumDate: minDate ? moment(minDate).toDate() : undefined,
    maximumDate: maxDate ? moment(maxDate).endOf('day').toDate() : undefined,
  };
}

function AndroidDialog(props: DateTimePickerProps) {
  // The library resets the open dialog whenever a callback changes, so the element is created once.
  const [dialog] = useState(
    <SystemPicker
      {...buildPickerOptions(props)}
      is24Hour={getRegionalSettings().uses24HourClock}
      startOnYearSelection={props.startsWithYear}
      onValueChange={(_, date) => props.onSelect(moment(date).format(VALUE_FORMATS[props.mode]))}
      onDismiss={props.onClose}
    />,
  );
  return dialog;
}

function IosWheels(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const options = buildPickerOptions(props);
  const [draft, setDraft] = useState(options.value);
  const selectDraft = () => props.onSelect(moment(draft).format(VALUE_FORMATS[props.mode]));
  return (
    <PopupBody action={{ label: t('done'), onPress: selectDraft }}>
      <SystemPicker
        {...options}
        value={draft}
        display="spinner"
        themeVariant={scheme}
        onValueChange={(_, date) => setDraft(date)}
        style={styles.wheels}
      />
    </PopupBody>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  if (Platform.OS === 'android') {
    return props.isOpen && <AndroidDialog {...props} />;
  }
  return (
    <Popup isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <IosWheels {...props} />
    </Popup>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
