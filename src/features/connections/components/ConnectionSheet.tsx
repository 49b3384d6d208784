import type { LucideIcon } from 'lucide-react-native';
import BookUser from 'lucide-react-native/icons/book-user';
import BusFront from 'lucide-react-native/icons/bus-front';
import Clock from 'lucide-react-native/icons/clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Footprints from 'lucide-react-native/icons/footprints';
import Luggage from 'lucide-react-native/icons/luggage';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tickets from 'lucide-react-native/icons/tickets';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { ConnectionEstimate, ConnectionStep } from '@/api/schema';
import { Notice } from '@/components/common';
import { Sheet } from '@/components/modals';
import { Button, Column, Divider, IconTile, ListRow, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDuration } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { formatMinutes, formatSpareTime, getOutlook, OUTLOOK_TONES } from '../describeEstimate';

const STEP_ICONS: Record<ConnectionStep['kind'], LucideIcon> = {
  deplaning: PlaneLanding,
  passportControl: BookUser,
  bagRecheck: Luggage,
  airportChange: BusFront,
  security: ShieldCheck,
  walk: Footprints,
  gateClosing: DoorClosed,
};

interface ConnectionSheetProps {
  isOpen: boolean;
  city: string;
  layoverMinutes: number;
  estimate: ConnectionEstimate;
  /** Offered only while the connection is unlikely. */
  onSeeLaterFlights?: () => void;
  onClose: () => void;
}

export function ConnectionSheet({
  isOpen,
  city,
  layoverMinutes,
  estimate,
  onSeeLaterFlights,
  onClose,
}: ConnectionSheetProps) {
  const { t } = useTranslation('connections');
  const outlook = getOutlook(estimate, layoverMinutes);
  const summary =
    layoverMinutes > 0
      ? joinDetails(
          t('layover', { duration: formatDuration(layoverMinutes) }),
          formatSpareTime(estimate, layoverMinutes),
        )
      : t('noLayover');
  return (
    <Sheet isOpen={isOpen} title={t('title', { city })} onClose={onClose}>
      <Column gap="md">
        <Notice
          icon={outlook === 'unlikely' ? TriangleAlert : Clock}
          tone={OUTLOOK_TONES[outlook]}
          message={summary}
        />
        <Column>
          {estimate.steps.map(step => (
            <StepRow key={step.kind} {...step} />
          ))}
        </Column>
        <Divider />
        <Row accessible wrap justify="space-between">
          <Text variant="title">{t('total')}</Text>
          <Text variant="title" isTabular>
            {formatMinutes(estimate.requiredMinutes)}
          </Text>
        </Row>
        <Text variant="caption" color="caption">
          {t('disclaimer')}
        </Text>
        {estimate.isSelfTransfer && <Notice icon={Tickets} message={t('selfTransfer.risk')} />}
        {outlook === 'unlikely' && onSeeLaterFlights && (
          <Button label={t('later.action')} onPress={onSeeLaterFlights} />
        )}
      </Column>
    </Sheet>
  );
}

function StepRow({ kind, minutes, isMeasured }: ConnectionStep) {
  const { t } = useTranslation('connections');
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      leading={!hasLargeText && <IconTile icon={STEP_ICONS[kind] ?? Clock} />}
      title={t(`steps.${kind}.title`)}
      subtitle={isMeasured ? t(kind === 'walk' ? 'measured.walk' : 'measured.security') : undefined}
      trailing={
        <Text weight="semibold" color="secondary" isTabular>
          {formatMinutes(minutes)}
        </Text>
      }
    />
  );
}
