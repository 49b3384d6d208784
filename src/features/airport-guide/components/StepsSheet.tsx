import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { useTranslation } from 'react-i18next';

import type { Gate, TerminalMap } from '@/api/schema';
import { Sheet } from '@/components/modals';
import { IconTile, ListRow } from '@/components/ui';
import { joinDetails } from '@/i18n/text';

import { LANDMARK_ICONS } from '../icons';
import { getFloorName } from '../map/floorNames';
import { describeRouteTime } from '../routing/describeRoute';
import type { PlannedRoute } from '../routing/routeStarts';
import { listRouteSteps, type RouteStep, type Turn } from '../routing/routeSteps';
import type { CheckpointWaits } from '../securityWaits';

const TURN_ICONS: Record<Turn, LucideIcon> = {
  straight: ArrowUp,
  left: CornerUpLeft,
  right: CornerUpRight,
  slightLeft: ArrowUpLeft,
  slightRight: ArrowUpRight,
};

interface StepContext {
  map: TerminalMap;
  checkpointWaits: CheckpointWaits;
}

function StepRow({ step, map, checkpointWaits }: StepContext & { step: RouteStep }) {
  const { t } = useTranslation('airportGuide');
  if (step.kind === 'walk') {
    return (
      <ListRow
        title={t(`steps.${step.turn}`, { meters: step.meters })}
        leading={<IconTile icon={TURN_ICONS[step.turn]} tone="neutral" />}
      />
    );
  }
  if (step.kind === 'levelChange') {
    return (
      <ListRow
        title={t(`steps.${step.direction}.${step.edgeKind}`, { level: getFloorName(map, step.level) })}
        leading={<IconTile icon={ArrowUpDown} tone="neutral" />}
      />
    );
  }
  const minutes = checkpointWaits[step.checkpointIndex];
  return (
    <ListRow
      title={t('steps.checkpoint')}
      subtitle={joinDetails(
        map.checkpoints[step.checkpointIndex].name,
        minutes !== null && t('steps.wait', { minutes }),
      )}
      leading={<IconTile icon={LANDMARK_ICONS.checkpoint} tone="success" />}
    />
  );
}

interface StepsSheetProps extends StepContext {
  isOpen: boolean;
  route: PlannedRoute;
  gate: Gate;
  onClose: () => void;
}

export function StepsSheet({ isOpen, route, gate, onClose, ...context }: StepsSheetProps) {
  const { t } = useTranslation('airportGuide');
  const { start } = route;
  return (
    <Sheet
      isOpen={isOpen}
      title={t('steps.title', { gate: gate.name })}
      subtitle={describeRouteTime(route, gate.name, context.checkpointWaits).details}
      onClose={onClose}
    >
      <ListRow
        title={t('steps.start', { start: start.label })}
        subtitle={start.terminal ?? undefined}
        leading={<IconTile icon={LANDMARK_ICONS[start.kind]} />}
      />
      {listRouteSteps(route).map((step, index) => (
        <StepRow key={index} step={step} {...context} />
      ))}
      <ListRow
        title={t('steps.arrive', { gate: gate.name })}
        subtitle={gate.terminal ?? undefined}
        leading={<IconTile icon={PlaneTakeoff} />}
      />
    </Sheet>
  );
}
