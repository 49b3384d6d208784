import { StyleSheet, View } from 'react-native';

import type { PriceForecast } from '@/api/schema';
import { Badge, Card, Column, IconTile, ProgressBar, Row, Text } from '@/components/ui';

import { describeAdvice, formatAdviceReason, formatHistoryProgress } from '../describeAdvice';
import { isHistoryShort } from '../fareSummary';

export function AdviceCard({ forecast }: { forecast: PriceForecast }) {
  const { title, tone, icon, confidenceLabel } = describeAdvice(forecast);
  const progressLabel = formatHistoryProgress(forecast);
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm" style={styles.heading}>
          <IconTile icon={icon} tone={tone} />
          <Text variant={forecast.advice ? 'display' : 'headline'} role="heading" color={tone}>
            {title}
          </Text>
        </Row>
        {confidenceLabel !== null && (
          <View>
            <Badge label={confidenceLabel} tone={tone} />
          </View>
        )}
      </Row>
      <Text color="secondary">{formatAdviceReason(forecast)}</Text>
      {isHistoryShort(forecast) && (
        <Column gap="sm">
          <ProgressBar
            label={progressLabel}
            fraction={forecast.history.length / forecast.minHistoryDayCount}
          />
          <Text variant="caption" color="caption" aria-hidden>
            {progressLabel}
          </Text>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 } });
