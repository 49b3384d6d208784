import type { OfferSnapshot } from '@/api/schema';
import { Column } from '@/components/ui';

import { indexBy } from '../resultRows';
import { summarizeLeg } from './flightRows';
import { LegLine } from './LegLine';

export function LegLines({ snapshot }: { snapshot: OfferSnapshot }) {
  const airlinesByCode = indexBy(snapshot.airlines, airline => airline.code);
  return (
    <Column gap="sm">
      {snapshot.legs.map(leg => (
        <LegLine key={leg.id} leg={summarizeLeg(leg, airlinesByCode)} />
      ))}
    </Column>
  );
}
