import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { countDaysBetween } from '@/i18n/dates';

/** "+1" or "−1" when the local date of arrival differs from the local date of departure. */
export function DayOffset({ departureAt, arrivalAt }: { departureAt: string; arrivalAt: string }) {
  const dayCount = countDaysBetween(departureAt, arrivalAt);
  if (dayCount === 0) {
    return null;
  }
  return (
    <Text variant="tab" weight="bold" color="warning" style={styles.offset}>
      {dayCount > 0 ? `+${dayCount}` : `−${-dayCount}`}
    </Text>
  );
}

const styles = StyleSheet.create({ offset: { alignSelf: 'flex-start', flexShrink: 0 } });
