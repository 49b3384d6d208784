import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PriceForecast } from '@/api/schema';
import { Sparkline } from '@/components/charts';
import {
  Badge,
  Card,
  Column,
  Icon,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
  TouchableCard,
} from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { joinDetails } from '@/i18n/text';
import { spacing, type Tone } from '@/theme';

import { describeAdvice, formatBannerDetail } from '../describeAdvice';
import { listChartPoints } from '../fareSummary';

// Equal in every state, so that the rows below do not move when the forecast arrives.
const BANNER_HEIGHT = 68;
const MAX_SPARKLINE_WIDTH = 92;
const MIN_SPARKLINE_WIDTH = 56;
const TEXT_WIDTH = 184;
// The screen's gutters, the card's padding and gaps, and the chevron.
const FRAME_WIDTH = 100;

interface ForecastBannerViewProps {
  forecast?: PriceForecast;
  isLoading: boolean;
  isSingleTraveller: boolean;
  onPress: () => void;
  onRetry: () => void;
}

export function ForecastBannerView({
  forecast,
  isLoading,
  isSingleTraveller,
  onPress,
  onRetry,
}: ForecastBannerViewProps) {
  const { t } = useTranslation('forecast');
  const { width, fontScale } = useWindowDimensions();

  if (forecast) {
    const { title, tone, confidenceLabel } = describeAdvice(forecast);
    const detail = formatBannerDetail(forecast, isSingleTraveller);
    const sparklineWidth = Math.min(width - FRAME_WIDTH - TEXT_WIDTH * fontScale, MAX_SPARKLINE_WIDTH);
    return (
      <TouchableCard
        label={joinDetails(t('title'), title, confidenceLabel, detail)}
        onPress={onPress}
        style={styles.banner}
      >
        <BannerText title={title} tone={tone} badgeLabel={confidenceLabel} detail={detail} />
        {forecast.advice !== null && sparklineWidth >= MIN_SPARKLINE_WIDTH && (
          <Sparkline points={listChartPoints(forecast)} tone={tone} width={sparklineWidth} />
        )}
        <Icon icon={ChevronRight} color="caption" />
      </TouchableCard>
    );
  }
  if (isLoading) {
    return (
      <Card style={styles.banner}>
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width="45%" height={16} />
          <SkeletonBlock width="60%" height={12} />
        </Skeleton>
      </Card>
    );
  }
  const [title, detail] = [t('banner.failedTitle'), t('banner.failedDetail')];
  return (
    <TouchableCard label={joinDetails(title, detail)} onPress={onRetry} style={styles.banner}>
      <BannerText title={title} tone="neutral" badgeLabel={null} detail={detail} />
      <Icon icon={RefreshCw} color="caption" />
    </TouchableCard>
  );
}

interface BannerTextProps {
  title: string;
  tone: Tone;
  badgeLabel: string | null;
  detail: string;
}

function BannerText({ title, tone, badgeLabel, detail }: BannerTextProps) {
  // A badge scales without limit, so with large text its label joins the title instead.
  const hasLargeText = useHasLargeText();
  return (
    <Column fill gap="xxs">
      <Row gap="sm">
        <Text variant="title" color={tone} isCompact numberOfLines={1}>
          {joinDetails(title, hasLargeText && badgeLabel)}
        </Text>
        {badgeLabel !== null && !hasLargeText && (
          <View>
            <Badge label={badgeLabel} tone={tone} />
          </View>
        )}
      </Row>
      <Text variant="caption" color="caption" isCompact numberOfLines={1}>
        {detail}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: BANNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 0,
  },
  skeleton: { flex: 1, gap: spacing.sm },
});
