import { useTranslation } from 'react-i18next';

import type { TrackRecord } from '@/api/schema';
import { Card, Row, Text } from '@/components/ui';
import { getRegionalSettings } from '@/i18n/regionalSettings';

export function TrackRecordCard({ trackRecord }: { trackRecord: TrackRecord | null }) {
  const { t } = useTranslation('forecast');
  return (
    <Card>
      <Text variant="title" role="heading">
        {t('trackRecord.title')}
      </Text>
      {trackRecord && trackRecord.waitCount > 0 && (
        <>
          <Statistic
            label={t('trackRecord.saving')}
            value={t('percent', { percent: Math.round(100 * trackRecord.averageWaitSaving) })}
            color="success"
          />
          <Statistic
            label={t('trackRecord.losses')}
            value={t('trackRecord.lossShare', {
              percent: Math.ceil((100 * trackRecord.waitLossCount) / trackRecord.waitCount),
            })}
          />
        </>
      )}
      {trackRecord && (
        <Statistic
          label={t('trackRecord.count')}
          value={trackRecord.forecastCount.toLocaleString(getRegionalSettings().locale)}
        />
      )}
      <Text variant="caption" color="caption">
        {t(trackRecord ? 'trackRecord.method' : 'trackRecord.empty')}
      </Text>
    </Card>
  );
}

function Statistic({ label, value, color }: { label: string; value: string; color?: 'success' }) {
  return (
    <Row accessible wrap gap="xs" justify="space-between">
      <Text color="secondary">{label}</Text>
      <Text weight="bold" color={color}>
        {value}
      </Text>
    </Row>
  );
}
