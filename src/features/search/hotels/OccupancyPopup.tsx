import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Popup, PopupBody, type PopupProps } from '@/components/modals';
import { Stepper } from '@/components/ui';

import type { Occupancy } from './hotelForm';

const MAX_GUEST_COUNT = 9;

interface OccupancyPickerProps {
  value: Occupancy;
  onConfirm: (occupancy: Occupancy) => void;
}

export function OccupancyPopup({ value, onConfirm, ...popupProps }: PopupProps & OccupancyPickerProps) {
  return (
    <Popup {...popupProps}>
      <OccupancyPicker value={value} onConfirm={onConfirm} />
    </Popup>
  );
}

function OccupancyPicker({ value, onConfirm }: OccupancyPickerProps) {
  const { t } = useTranslation(['hotels', 'common']);
  const [{ guests, rooms }, setOccupancy] = useState(value);
  return (
    <PopupBody action={{ label: t('common:done'), onPress: () => onConfirm({ guests, rooms }) }}>
      <Stepper
        label={t('form.guests')}
        detail={t('form.guestsDetail')}
        value={guests}
        min={1}
        max={MAX_GUEST_COUNT}
        onChange={count => setOccupancy({ guests: count, rooms: Math.min(rooms, count) })}
      />
      <Stepper
        label={t('form.rooms')}
        value={rooms}
        min={1}
        max={MAX_GUEST_COUNT}
        onChange={count => setOccupancy({ guests: Math.max(guests, count), rooms: count })}
      />
    </PopupBody>
  );
}
