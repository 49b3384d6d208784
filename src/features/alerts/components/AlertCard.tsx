import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Globe from 'lucide-react-native/icons/globe';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Alert } from '@/api/schema';
import { Sparkline } from '@/components/charts';
import {
  Badge,
  Card,
  Column,
  Icon,
  IconTile,
  Row,
  SkeletonBlock,
  Text,
  TouchableCard,
} from '@/components/ui';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { radius, size } from '@/theme';

import { getAlertBadge } from '../alertBadge';
import { formatAlertSubtitle, formatAlertTitle, listChartPoints } from '../describeAlert';

const FLIGHT_SCOPE_ICONS = { route: Plane, city: Building, region: Globe };
const MAX_DESTINATION_COUNT = 3;
const MAX_SPARKLINE_WIDTH = 92;
// The gutters and padding, and a four-digit price with its change.
const RESERVED_ROW_WIDTH = 264;

export function AlertCard({ alert, onPress }: { alert: Alert; onPress: () => void }) {
  const { t } = useTranslation('alerts');
  const sparklineWidth = Math.min(useWindowDimensions().width - RESERVED_ROW_WIDTH, MAX_SPARKLINE_WIDTH);
  const title = formatAlertTitle(alert);
  const subtitle = formatAlertSubtitle(alert);
  const price = alert.price === null ? null : formatPrice(alert.price, alert.currency);
  const { accessibilityLabel, ...badge } = getAlertBadge(alert);
  return (
    <TouchableCard
      label={joinDetails(title, subtitle, price, accessibilityLabel ?? badge.label)}
      onPress={onPress}
    >
      <Column gap="sm">
        <Row gap="md">
          <IconTile
            icon={alert.kind === 'hotel' ? BedDouble : FLIGHT_SCOPE_ICONS[alert.scope]}
            tone={alert.active ? 'accent' : 'neutral'}
          />
          <Column fill>
            <Text variant="value">{title}</Text>
            <Text variant="caption" color="caption">
              {subtitle}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="caption" />
        </Row>
        <Row gap="sm">
          <Row fill wrap gap="sm">
            {price !== null && (
              <Text
                variant="display"
                color={alert.options.length > 0 ? 'text' : 'caption'}
                isTabular
                isCompact
              >
                {price}
              </Text>
            )}
            <View>
              <Badge {...badge} />
            </View>
          </Row>
          {alert.history.length > 1 && (
            <Sparkline points={listChartPoints(alert)} tone={badge.tone} width={sparklineWidth} />
          )}
        </Row>
        {alert.region !== null && alert.options.length > 0 && (
          <Row wrap gap="xs">
            {alert.options.slice(0, MAX_DESTINATION_COUNT).map((option, index) => (
              <Badge
                key={option.destination.code}
                label={t('list.option', {
                  city: option.destination.city,
                  price: formatPrice(option.price, alert.currency),
                })}
                tone={index === 0 ? 'accent' : 'neutral'}
              />
            ))}
          </Row>
        )}
      </Column>
    </TouchableCard>
  );
}

export function AlertCardSkeleton() {
  return (
    <Card>
      <Row gap="md">
        <SkeletonBlock width={size.tile} height={size.tile} borderRadius={radius.tile} />
        <Column fill gap="sm">
          <SkeletonBlock width="55%" height={14} />
          <SkeletonBlock width="40%" height={10} />
        </Column>
      </Row>
      <Row justify="space-between">
        <SkeletonBlock width={120} height={26} />
        <SkeletonBlock width={MAX_SPARKLINE_WIDTH} height={36} />
      </Row>
    </Card>
  );
}
