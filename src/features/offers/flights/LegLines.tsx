import type { OfferSnapshot } from '@/api/schema';
import { Column, Text } from '@/components/ui';

import { indexBy } from '../resultRows';
import { summarizeLeg } from './flightRows';
import { LegLine } from './LegLine';
import { SelfTransferBadge } from './SelfTransferBadge';

export function LegLines({ snapshot }: { snapshot: OfferSnapshot }) {
  const airlinesByCode = indexBy(snapshot.airlines, airline => airline.code);
  const legs = snapshot.legs.map(leg => summarizeLeg(leg, airlinesByCode));
  const airlineNames = new Set(legs.flatMap(leg => leg.airlines.map(airline => airline.name)));
  return (
    <Column gap="sm">
      {legs.map(leg => (
        <LegLine key={leg.id} leg={leg} />
      ))}
      <Text variant="caption" color="caption">
        {[...airlineNames].join(', ')}
      </Text>
      {legs.some(leg => leg.hasSelfTransfer) && <SelfTransferBadge />}
    </Column>
  );
}
