import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert, AlertOption } from '@/api/schema';
import { DestinationImage } from '@/components/map';
import { Card, Icon, Row, Text, Touchable } from '@/components/ui';
import { formatPickedDates } from '@/features/search';
import { formatDate, formatDateRange } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { radius, size, spacing } from '@/theme';

interface OptionsCardProps {
  alert: Alert;
  onOpenOption: (option: AlertOption) => void;
}

/** The cheapest destinations of a region, or the cheapest dates of a flexible month. */
export function OptionsCard({ alert, onOpenOption }: OptionsCardProps) {
  const { t } = useTranslation('alerts');
  return (
    <Card>
      <View>
        <Text variant="title" role="heading" style={styles.heading}>
          {t(alert.region ? 'detail.destinations' : 'detail.dates')}
        </Text>
        {alert.kind === 'hotel' && (
          <Text variant="caption" color="caption">
            {t('detail.sampledDates')}
          </Text>
        )}
        {alert.options.map(option => (
          <OptionRow
            key={option.destination.code + option.startDate}
            alert={alert}
            option={option}
            onPress={() => onOpenOption(option)}
          />
        ))}
      </View>
    </Card>
  );
}

function OptionRow({ alert, option, onPress }: { alert: Alert; option: AlertOption; onPress: () => void }) {
  const { destination, startDate, endDate } = option;
  const title = alert.region
    ? destination.city
    : (formatPickedDates(option) ?? formatDate(startDate, 'withWeekday'));
  const subtitle = alert.region && formatDateRange(startDate, endDate);
  const price = formatPrice(option.price, alert.currency);
  return (
    <Touchable
      label={joinDetails(title, subtitle, price)}
      testID="alert-option"
      onPress={onPress}
      style={styles.row}
    >
      {alert.region !== null && <DestinationImage location={destination} style={styles.image} />}
      <Row fill wrap gap="xs" justify="space-between">
        <View style={styles.titles}>
          <Text variant="value" weight={subtitle ? 'semibold' : 'medium'}>
            {title}
          </Text>
          {subtitle !== null && (
            <Text variant="caption" color="caption">
              {subtitle}
            </Text>
          )}
        </View>
        <Text variant="title" isTabular>
          {price}
        </Text>
      </Row>
      <Icon icon={ChevronRight} color="caption" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.xs },
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  titles: { flexShrink: 1 },
  image: { width: 52, height: 46, borderRadius: radius.tile },
});
