import { useTranslation } from 'react-i18next';

import type { Gate } from '@/api/schema';
import { Chip, Column, Row, Text } from '@/components/ui';
import { joinDetails } from '@/i18n/text';

interface GateGridProps {
  gates: Gate[];
  isSelected: (gate: Gate) => boolean;
  onSelect: (gate: Gate) => void;
}

export function GateGrid({ gates, isSelected, onSelect }: GateGridProps) {
  const { t } = useTranslation('airportGuide');
  return (
    <Column gap="lg">
      {[...new Set(gates.map(gate => gate.terminal))].map(terminal => (
        <Column key={terminal} gap="sm">
          <Text variant="caption" weight="semibold" color="caption" role="heading">
            {joinDetails(t('starts.gates'), terminal)}
          </Text>
          <Row wrap gap="sm">
            {gates
              .filter(gate => gate.terminal === terminal)
              .map(gate => (
                <Chip
                  key={gate.name}
                  role="radio"
                  label={gate.name}
                  isSelected={isSelected(gate)}
                  onPress={() => onSelect(gate)}
                />
              ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}
