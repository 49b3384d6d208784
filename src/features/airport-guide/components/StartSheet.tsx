import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import type { Gate } from '@/api/schema';
import { Notice } from '@/components/common';
import { Sheet } from '@/components/modals';
import { Column, IconTile, ListRow } from '@/components/ui';

import { LANDMARK_ICONS } from '../icons';
import type { LivePosition } from '../routing/livePosition';
import { buildGateStart, POSITION_START_ID, type RouteStart } from '../routing/routeStarts';
import { GateGrid } from './GateGrid';

interface StartSheetProps {
  isOpen: boolean;
  starts: RouteStart[];
  gates: Gate[];
  selectedId: string | undefined;
  positionStatus: LivePosition['status'];
  onSelect: (startId: string) => void;
  onOpenSettings: () => void;
  onClose: () => void;
}

export function StartSheet({
  isOpen,
  starts,
  gates,
  selectedId,
  positionStatus,
  onSelect,
  onOpenSettings,
  onClose,
}: StartSheetProps) {
  const { t } = useTranslation('airportGuide');
  return (
    <Sheet isOpen={isOpen} title={t('starts.title')} onClose={onClose}>
      <Column gap="md">
        {positionStatus !== 'available' && (
          <Notice
            icon={LocateOff}
            tone="neutral"
            message={t(`position.${positionStatus}`)}
            action={
              positionStatus === 'denied'
                ? { label: t('starts.openSettings'), onPress: onOpenSettings }
                : undefined
            }
          />
        )}
        <Column>
          {positionStatus === 'available' && (
            <ListRow
              title={t('starts.position')}
              subtitle={t('position.available')}
              leading={<IconTile icon={LANDMARK_ICONS.position} />}
              selection={{ kind: 'radio', isSelected: selectedId === POSITION_START_ID }}
              onPress={() => onSelect(POSITION_START_ID)}
            />
          )}
          {starts.map(start => (
            <ListRow
              key={start.id}
              title={start.label}
              subtitle={start.terminal ?? undefined}
              leading={<IconTile icon={LANDMARK_ICONS[start.kind]} />}
              selection={{ kind: 'radio', isSelected: selectedId === start.id }}
              onPress={() => onSelect(start.id)}
            />
          ))}
        </Column>
        <GateGrid
          gates={gates}
          isSelected={gate => buildGateStart(gate).id === selectedId}
          onSelect={gate => onSelect(buildGateStart(gate).id)}
        />
      </Column>
    </Sheet>
  );
}
