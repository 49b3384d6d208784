/** What the picker popups of every form share. */
import { t } from 'i18next';

import type { Location } from '@/api/schema';
import type { DateRange } from '@/components/modals';
import { formatDate } from '@/i18n/dates';

import type { SearchStep } from './components/SearchSteps';

export interface FormPickersProps<Form, PickerName> {
  form: Form;
  openPicker: PickerName | null;
  onOpenPickerChange: (picker: PickerName | null) => void;
  onChange: (form: Form) => void;
}

export function bindPickers<Form, PickerName>(
  { form, openPicker, onOpenPickerChange, onChange }: FormPickersProps<Form, PickerName>,
  listMissingFields: (form: Form) => PickerName[],
) {
  return {
    getPopupProps(picker: PickerName, title: string) {
      return { title, isOpen: openPicker === picker, onClose: () => onOpenPickerChange(null) };
    },
    applyAndClose(changes: Partial<Form>) {
      onChange({ ...form, ...changes });
      onOpenPickerChange(null);
    },
    applyAndOpenNext(changes: Partial<Form>) {
      const changedForm = { ...form, ...changes };
      onChange(changedForm);
      onOpenPickerChange(listMissingFields(changedForm)[0] ?? null);
    },
  };
}

/** Returns undefined until both dates are chosen. */
export function formatPickedDates(dates: DateRange | null): string | undefined {
  if (!dates?.endDate) {
    return undefined;
  }
  // No-break spaces leave the dash as the only line break.
  return [dates.startDate, dates.endDate]
    .map(date => formatDate(date, 'withWeekday').replace(/ /g, '\u00a0'))
    .join(' – ');
}

export function describeFlightLocation(location: Location | null): Pick<SearchStep, 'value' | 'valueDetail'> {
  return {
    value: location?.city,
    valueDetail: location?.kind === 'city' ? t('search:locations.allAirports') : location?.code,
  };
}

export function describePickedLocation(location: Location | null): Pick<SearchStep, 'value' | 'valueDetail'> {
  return {
    value: location?.city,
    valueDetail: location?.kind === 'airport' ? location.code : (location?.region ?? location?.country),
  };
}
