import { useTranslation } from 'react-i18next';

import type { TerminalMap } from '@/api/schema';
import { Sheet } from '@/components/modals';

import type { NavigationPlan } from '../hooks/useNavigationPlan';
import { GateGrid } from './GateGrid';
import type { RouteSheetName } from './RouteSummary';
import { SecurityWaitList, type SecurityWaitListProps } from './SecurityWaitList';
import { StartSheet } from './StartSheet';
import { StepsSheet } from './StepsSheet';

interface RouteSheetsProps extends SecurityWaitListProps {
  openSheet: RouteSheetName | null;
  map: TerminalMap;
  plan: NavigationPlan;
  onOpenSettings: () => void;
  onClose: () => void;
}

export function RouteSheets({
  openSheet,
  map,
  plan,
  onOpenSettings,
  onClose,
  ...waitProps
}: RouteSheetsProps) {
  const { t } = useTranslation('airportGuide');
  const { route, gate } = plan;
  return (
    <>
      {route && gate && (
        <StepsSheet
          isOpen={openSheet === 'steps'}
          map={map}
          route={route}
          gate={gate}
          checkpointWaits={plan.checkpointWaits}
          onClose={onClose}
        />
      )}
      <StartSheet
        isOpen={openSheet === 'start'}
        starts={plan.fixedStarts}
        gates={map.gates}
        selectedId={route?.start.id}
        positionStatus={plan.position.status}
        onSelect={startId => {
          plan.selectStart(startId);
          onClose();
        }}
        onOpenSettings={onOpenSettings}
        onClose={onClose}
      />
      <Sheet isOpen={openSheet === 'gate'} title={t('route.chooseGate')} onClose={onClose}>
        <GateGrid
          gates={map.gates}
          isSelected={candidate => candidate === gate}
          onSelect={selectedGate => {
            plan.selectGate(selectedGate);
            onClose();
          }}
        />
      </Sheet>
      <Sheet isOpen={openSheet === 'waits'} title={t('waits.title')} onClose={onClose}>
        <SecurityWaitList {...waitProps} />
      </Sheet>
    </>
  );
}
