import { useMemo, useState } from 'react';

import type { Gate, SecurityWait, TerminalMap } from '@/api/schema';
import type { PositionUpdate } from '@/device/geolocation';

import { findGate } from '../gateNames';
import type { GuideFlights } from '../guideFlights';
import { useGuideStore } from '../guideStore';
import { locateOnMap } from '../routing/livePosition';
import { buildGateStart, buildPositionStart, listFixedStarts, planRoute } from '../routing/routeStarts';
import { matchCheckpointWaits } from '../securityWaits';

interface NavigationInputs {
  map: TerminalMap;
  flights: GuideFlights;
  waits: SecurityWait[] | undefined;
  positionUpdate: PositionUpdate | null;
  now: number;
}

export type NavigationPlan = ReturnType<typeof useNavigationPlan>;

/** Holds the user's choice of start and gate, and the route between them. */
export function useNavigationPlan({ map, flights, waits, positionUpdate, now }: NavigationInputs) {
  const isStepFree = useGuideStore(state => state.isStepFree);
  const [startId, setStartId] = useState<string | null>(null);
  const flightGateName = flights.departure?.gate ?? null;
  const [gateChoice, setGateChoice] = useState<{ name: string; flightGateName: string | null } | null>(null);

  // A gate change overrides a gate that the user chose before it.
  const gateName = gateChoice?.flightGateName === flightGateName ? gateChoice.name : flightGateName;
  const gate = findGate(map, gateName);
  const arrivalGate = findGate(map, flights.arrival?.gate);
  const gateLevel = (gate ?? map.gates[0]).level;

  const fixedStarts = useMemo(() => listFixedStarts(map), [map]);
  const position = useMemo(
    () => locateOnMap(map, positionUpdate, gateLevel),
    [map, positionUpdate, gateLevel],
  );
  const checkpointWaits = useMemo(
    () => matchCheckpointWaits(map.checkpoints, waits ?? [], now),
    [map, waits, now],
  );
  const positionNodeIndex = position.status === 'available' ? position.nodeIndex : null;

  const route = useMemo(() => {
    const chosenStarts = startId
      ? [...fixedStarts, ...map.gates.map(buildGateStart)].filter(({ id }) => id === startId)
      : [];
    const defaultStarts = [
      ...(positionNodeIndex === null ? [] : [buildPositionStart(positionNodeIndex)]),
      ...(arrivalGate ? [buildGateStart(arrivalGate)] : fixedStarts),
    ];
    const starts = chosenStarts.length > 0 ? chosenStarts : defaultStarts;
    return gate ? planRoute(map, starts, gate, { isStepFree, checkpointWaits }) : null;
  }, [arrivalGate, checkpointWaits, fixedStarts, gate, isStepFree, map, positionNodeIndex, startId]);

  return {
    gateName,
    gate,
    gateLevel,
    route,
    position,
    fixedStarts,
    checkpointWaits,
    isStepFree,
    isArrivalGateMissing: Boolean(flights.arrival) && !arrivalGate && !startId && positionNodeIndex === null,
    selectStart: setStartId,
    selectGate: ({ name }: Gate) => setGateChoice({ name, flightGateName }),
  };
}
