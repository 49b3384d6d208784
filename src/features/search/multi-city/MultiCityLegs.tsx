import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarPopup } from '@/components/modals';
import { Button, Column, Text } from '@/components/ui';
import { addToDate, getToday } from '@/i18n/dates';

import { LocationPopup } from '../components/LocationPopup';
import { BOOKING_HORIZON_DAYS } from '../criteria';
import { bindPickers } from '../formPickers';
import {
  appendLeg,
  getEarliestLegDate,
  listMissingLegFields,
  MAX_LEG_COUNT,
  MIN_LEG_COUNT,
  replaceLeg,
  type LegDraft,
  type LegErrors,
  type LegField,
} from './legDrafts';
import { LegRow } from './LegRow';

interface MultiCityLegsProps {
  legs: LegDraft[];
  errors: LegErrors;
  locationFooter: ReactNode;
  onChange: (legs: LegDraft[]) => void;
}

export function MultiCityLegs({ legs, errors, locationFooter, onChange }: MultiCityLegsProps) {
  const { t } = useTranslation('search');
  const [openPicker, setOpenPicker] = useState<LegField | null>(null);
  const [pressedIndex, setPressedIndex] = useState(0);
  // The leg that was pressed last may have been removed since.
  const editedIndex = Math.min(pressedIndex, legs.length - 1);
  const { date } = legs[editedIndex];
  const today = getToday();
  const minDate = getEarliestLegDate(legs, editedIndex, today);
  const { getPopupProps, applyAndOpenNext } = bindPickers(
    {
      form: legs[editedIndex],
      openPicker,
      onOpenPickerChange: (picker: LegField | null) => setOpenPicker(picker),
      onChange: leg => onChange(replaceLeg(legs, editedIndex, leg)),
    },
    listMissingLegFields,
  );

  function editField(legIndex: number, field: LegField) {
    setPressedIndex(legIndex);
    setOpenPicker(field);
  }

  function addLeg() {
    const extendedLegs = appendLeg(legs);
    onChange(extendedLegs);
    editField(legs.length, listMissingLegFields(extendedLegs[legs.length])[0]);
  }

  function removeLeg(legIndex: number) {
    onChange(legs.filter((_, index) => index !== legIndex));
  }

  return (
    <>
      <Column>
        {legs.map((leg, index) => (
          <LegRow
            key={index}
            leg={leg}
            index={index}
            isLast={index === legs.length - 1}
            errors={errors}
            onFieldPress={field => editField(index, field)}
            onRemove={legs.length > MIN_LEG_COUNT ? () => removeLeg(index) : undefined}
          />
        ))}
      </Column>
      {legs.length < MAX_LEG_COUNT ? (
        <Button variant="secondary" size="medium" icon={Plus} label={t('multiCity.add')} onPress={addLeg} />
      ) : (
        <Text variant="caption" color="caption">
          {t('multiCity.limit', { count: MAX_LEG_COUNT })}
        </Text>
      )}
      <LocationPopup
        {...getPopupProps('origin', t('originPlaceholder'))}
        footer={locationFooter}
        onSelect={origin => applyAndOpenNext({ origin })}
      />
      <LocationPopup
        {...getPopupProps('destination', t('destinationPlaceholder'))}
        footer={locationFooter}
        onSelect={destination => applyAndOpenNext({ destination })}
      />
      <CalendarPopup
        {...getPopupProps('date', t('datesPlaceholder'))}
        value={date && date >= minDate ? { startDate: date, endDate: null } : null}
        minDate={minDate}
        maxDate={addToDate(today, BOOKING_HORIZON_DAYS)}
        startLabel={t('multiCity.departs', { number: editedIndex + 1 })}
        onConfirm={({ startDate }) => applyAndOpenNext({ date: startDate })}
      />
    </>
  );
}
