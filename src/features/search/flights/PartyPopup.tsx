import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Popup, PopupBody, type PopupProps } from '@/components/modals';
import { Chip, Column, Divider, Row, Stepper, Text } from '@/components/ui';

import { countPassengers, MAX_PASSENGER_COUNT, type FlightParty } from './flightForm';

const CABIN_ROWS = [
  ['economy', 'premiumEconomy'],
  ['business', 'first'],
] as const;

interface PartyPickerProps {
  value: FlightParty;
  onConfirm: (party: FlightParty) => void;
}

export function PartyPopup({ value, onConfirm, ...popupProps }: PopupProps & PartyPickerProps) {
  return (
    <Popup {...popupProps}>
      <PartyPicker value={value} onConfirm={onConfirm} />
    </Popup>
  );
}

function PartyPicker({ value, onConfirm }: PartyPickerProps) {
  const { t } = useTranslation(['search', 'common']);
  const [party, setParty] = useState(value);
  const remainingCount = MAX_PASSENGER_COUNT - countPassengers(party);
  const limits = {
    adults: { min: Math.max(1, party.infants), max: party.adults + remainingCount },
    children: { min: 0, max: party.children + remainingCount },
    infants: { min: 0, max: Math.min(party.adults, party.infants + remainingCount) },
  };
  return (
    <PopupBody action={{ label: t('common:done'), onPress: () => onConfirm(party) }}>
      <Column gap="sm">
        {(['adults', 'children', 'infants'] as const).map(ageGroup => (
          <Stepper
            key={ageGroup}
            label={t(`party.${ageGroup}`)}
            detail={t(`party.${ageGroup}Detail`)}
            value={party[ageGroup]}
            onChange={count => setParty({ ...party, [ageGroup]: count })}
            {...limits[ageGroup]}
          />
        ))}
        <Divider />
        <Text variant="value">{t('party.cabin')}</Text>
        {CABIN_ROWS.map(cabins => (
          <Row key={cabins[0]} gap="sm" wrap>
            {cabins.map(cabin => (
              <Chip
                key={cabin}
                role="radio"
                label={t(`cabins.${cabin}`)}
                isSelected={party.cabin === cabin}
                onPress={() => setParty({ ...party, cabin })}
              />
            ))}
          </Row>
        ))}
      </Column>
    </PopupBody>
  );
}
