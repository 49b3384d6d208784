import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PopupBody } from '@/components/modals';
import { Column, Row, Slider, Text } from '@/components/ui';

import type { RentalTimes } from './carForm';
import { convertMinutesToTime, convertTimeToMinutes, formatTimeOfDay } from './timeOfDay';

const STEP_MINUTES = 30;
const LAST_STEP_MINUTES = 24 * 60 - STEP_MINUTES;

interface RentalTimesPickerProps {
  value: RentalTimes;
  onConfirm: (times: RentalTimes) => void;
}

export function RentalTimesPicker({ value, onConfirm }: RentalTimesPickerProps) {
  const { t } = useTranslation(['cars', 'common']);
  const [times, setTimes] = useState(value);
  return (
    <PopupBody action={{ label: t('common:done'), onPress: () => onConfirm(times) }}>
      <Column gap="md">
        {(['pickupTime', 'dropOffTime'] as const).map(field => (
          <Column key={field}>
            <Row justify="space-between" wrap>
              <Text variant="value">{t(`form.${field}`)}</Text>
              <Text variant="heading" color="accent" isTabular aria-live="polite">
                {formatTimeOfDay(times[field])}
              </Text>
            </Row>
            <Slider
              label={t(`form.${field}`)}
              value={convertTimeToMinutes(times[field])}
              min={0}
              max={LAST_STEP_MINUTES}
              step={STEP_MINUTES}
              onChange={minutes => setTimes({ ...times, [field]: convertMinutesToTime(minutes) })}
            />
          </Column>
        ))}
      </Column>
    </PopupBody>
  );
}
