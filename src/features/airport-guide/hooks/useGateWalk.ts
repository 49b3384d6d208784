import { useMemo } from 'react';

import { computeGateWalk, type GateWalk } from '../routing/gateWalk';
import { useAirportGuide } from './useAirportGuide';

/** Works offline once the guide is cached. Null without a map, or if no mapped route joins the gates. */
export function useGateWalk(
  iata: string,
  startGate: string | null | undefined,
  endGate: string | null | undefined,
): GateWalk | null {
  const map = useAirportGuide(iata).data?.map;
  return useMemo(
    () => (map && startGate && endGate ? computeGateWalk(map, startGate, endGate) : null),
    [map, startGate, endGate],
  );
}
