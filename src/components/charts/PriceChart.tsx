import { useMemo, useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { Column, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatPrice } from '@/i18n/money';
import { spacing, useTheme } from '@/theme';

import { ChartTooltip } from './ChartTooltip';
import {
  findNearestIndex,
  getPriceDomain,
  getTimeDomain,
  listTicks,
  projectPoints,
  type ChartPoint,
  type Interval,
} from './geometry';
import { formatPoint, listDateLabels } from './labels';
import { PriceLine } from './PriceLine';

const PLOT_HEIGHT = 200;
const TOOLTIP_AREA_HEIGHT = 36;
const PRICE_LABEL_HEIGHT = 24;
const PRICE_TICK_COUNT = 3;
const SELECTION_RADIUS = 6;
const PRICE_RANGE: Interval = [PLOT_HEIGHT - PRICE_LABEL_HEIGHT / 2, TOOLTIP_AREA_HEIGHT];

interface PriceChartProps {
  /** The accessibility label. */
  label: string;
  /** At least one, oldest first. */
  points: ChartPoint[];
  currency: string;
  /** The ends of the time axis. They default to the first and the last point. */
  startDate?: string;
  endDate?: string;
}

/** A price history. A tap, a horizontal drag or a screen reader's adjust gesture selects a point. */
export function PriceChart({ label, points, currency, startDate, endDate }: PriceChartProps) {
  const { colors } = useTheme();
  const maxDateLabelCount = useHasLargeText() ? 3 : 4;
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();

  const { timeDomain, priceDomain, positions } = useMemo(() => {
    const domains = {
      timeDomain: getTimeDomain(points, startDate, endDate),
      priceDomain: getPriceDomain(points),
    };
    return {
      ...domains,
      positions: projectPoints(
        points,
        { domain: domains.timeDomain, range: [SELECTION_RADIUS, width - SELECTION_RADIUS] },
        { domain: domains.priceDomain, range: PRICE_RANGE },
      ),
    };
  }, [points, startDate, endDate, width]);

  const selectedIndex = points.findIndex(point => point.date === selectedDate);
  const hasSelection = selectedIndex >= 0;
  const currentIndex = hasSelection ? selectedIndex : points.length - 1;
  const currentText = formatPoint(points[currentIndex], currency);
  const { x, y } = positions[currentIndex];

  function selectNearestPoint(event: { x: number }) {
    setSelectedDate(points[findNearestIndex(positions, event.x)].date);
  }

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setSelectedDate((points[currentIndex + step] ?? points[currentIndex]).date);
  }

  // A vertical drag fails the pan, so that the screen still scrolls over the chart.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-spacing.xs, spacing.xs])
      .failOffsetY([-spacing.md, spacing.md])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).maxDistance(spacing.md).onStart(selectNearestPoint),
  );

  return (
    <Row
      align="flex-start"
      gap="xs"
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={points.length - 1}
      aria-valuenow={currentIndex}
      aria-valuetext={currentText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={selectAdjacentPoint}
    >
      <Column fill gap="xs">
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
            {width > 0 && (
              <Svg width={width} height={PLOT_HEIGHT}>
                {listTicks(PRICE_RANGE, PRICE_TICK_COUNT).map(tickY => (
                  <Line
                    key={tickY}
                    x2={width}
                    y1={tickY}
                    y2={tickY}
                    stroke={colors.border}
                    strokeDasharray="3 3"
                  />
                ))}
                <PriceLine positions={positions} baselineY={PLOT_HEIGHT} color={colors.accent} />
                {hasSelection && (
                  <>
                    <Line x1={x} x2={x} y1={spacing.lg} y2={PLOT_HEIGHT} stroke={colors.caption} />
                    <Circle
                      cx={x}
                      cy={y}
                      r={SELECTION_RADIUS}
                      fill={colors.accent}
                      stroke={colors.card}
                      strokeWidth={2}
                    />
                  </>
                )}
              </Svg>
            )}
            {hasSelection && <ChartTooltip text={currentText} centerX={x} containerWidth={width} />}
          </View>
        </GestureDetector>
        {/* Reversed, so that a single label is at the end of the axis, like a single point. */}
        <Row justify="space-between" style={styles.dateAxis}>
          {listDateLabels(timeDomain, maxDateLabelCount)
            .reverse()
            .map(dateLabel => (
              <AxisLabel key={dateLabel} text={dateLabel} />
            ))}
        </Row>
      </Column>
      <View style={styles.priceAxis}>
        {listTicks(priceDomain, PRICE_TICK_COUNT).map(price => (
          <View key={price} style={styles.priceLabel}>
            <AxisLabel text={formatPrice(price, currency)} />
          </View>
        ))}
      </View>
    </Row>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="caption" color="caption" isCompact numberOfLines={1}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  dateAxis: { flexDirection: 'row-reverse' },
  priceAxis: {
    height: PLOT_HEIGHT,
    paddingTop: TOOLTIP_AREA_HEIGHT - PRICE_LABEL_HEIGHT / 2,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  priceLabel: { height: PRICE_LABEL_HEIGHT, justifyContent: 'center' },
});
