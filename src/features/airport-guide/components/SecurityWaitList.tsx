import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { MINUTE_MS } from '@/api/queryClient';
import type { SecurityWait } from '@/api/schema';
import { Notice } from '@/components/common';
import { IconTile, ListRow, Skeleton, SkeletonBlock, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDuration, formatInstant } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { size } from '@/theme';

import { isWaitCurrent } from '../securityWaits';

const LONG_WAIT_MINUTES = 25;

export interface SecurityWaitListProps {
  waits: SecurityWait[] | undefined;
  waitsError: Error | null;
  now: number;
}

function SecurityWaitRow({ wait, now }: { wait: SecurityWait; now: number }) {
  const { t } = useTranslation('airportGuide');
  const hasLargeText = useHasLargeText();
  const ageMinutes = Math.floor((now - Date.parse(wait.updatedAt)) / MINUTE_MS);
  const recentAge =
    ageMinutes < 1 ? t('waits.updatedNow') : t('waits.updated', { duration: formatDuration(ageMinutes) });
  const isCurrent = isWaitCurrent(wait, now);
  const currentTone = wait.minutes >= LONG_WAIT_MINUTES ? 'warning' : 'success';
  const tone = isCurrent ? currentTone : 'neutral';
  return (
    <ListRow
      title={wait.checkpoint}
      subtitle={joinDetails(
        wait.terminal && t('waits.terminal', { name: wait.terminal }),
        isCurrent ? recentAge : t('waits.updatedAt', { time: formatInstant(wait.updatedAt) }),
      )}
      leading={!hasLargeText && <IconTile icon={ShieldCheck} tone={tone} />}
      trailing={
        <Text variant="title" color={tone} isTabular>
          {formatDuration(wait.minutes)}
        </Text>
      }
    />
  );
}

export function SecurityWaitList({ waits, waitsError, now }: SecurityWaitListProps) {
  const { t } = useTranslation('airportGuide');
  if (waits?.length) {
    return waits.map((wait, index) => <SecurityWaitRow key={index} wait={wait} now={now} />);
  }
  if (waits || waitsError) {
    return (
      <Notice icon={Clock} tone="neutral" message={waits ? t('waits.empty') : getErrorMessage(waitsError)} />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={size.row} />
    </Skeleton>
  );
}
