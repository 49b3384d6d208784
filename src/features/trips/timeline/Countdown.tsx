import { useTranslation } from 'react-i18next';

import { Text, type TextProps } from '@/components/ui';
import { useClockValue } from '@/hooks/useClockValue';
import { countMinutesBetween, DAY_MINUTES, formatCountdown } from '@/i18n/countdown';
import { formatDuration } from '@/i18n/dates';

/** "in 2h 14m" until `at`, and nothing afterwards. */
export function StartCountdown({ at }: { at: string }) {
  const { t } = useTranslation('trips');
  const isSoon = useClockValue(now => countMinutesBetween(now, at) < DAY_MINUTES);
  const duration = useClockValue(
    now => Date.parse(at) > now && formatCountdown(countMinutesBetween(now, at)),
  );
  if (!duration) {
    return null;
  }
  return (
    <Text
      variant="caption"
      weight={isSoon ? 'bold' : 'medium'}
      color={isSoon ? 'accent' : 'caption'}
      isTabular
    >
      {t('timeline.startsIn', { duration })}
    </Text>
  );
}

/** "2h 54m left" between `startAt` and `endAt`, and nothing at other times. */
export function RemainingTime({
  startAt,
  endAt,
  color,
}: {
  startAt: string;
  endAt: string;
  color?: TextProps['color'];
}) {
  const { t } = useTranslation('trips');
  const minuteCount = useClockValue(now =>
    Date.parse(startAt) <= now ? Math.max(countMinutesBetween(now, endAt), 0) : 0,
  );
  if (minuteCount === 0) {
    return null;
  }
  return (
    <Text variant="caption" weight="bold" color={color} isTabular>
      {t('timeline.remaining', { duration: formatDuration(minuteCount) })}
    </Text>
  );
}
