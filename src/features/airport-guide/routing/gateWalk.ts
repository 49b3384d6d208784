import type { TerminalMap } from '@/api/schema';

import { findGate } from '../gateNames';
import { findRoute } from './routeSearch';

export interface GateWalk {
  walkMinutes: number;
  /** The security checkpoint on the way, if there is one. */
  checkpoint: string | null;
}

export function computeGateWalk(map: TerminalMap, startGate: string, endGate: string): GateWalk | null {
  const startIndex = findGate(map, startGate)?.nodeIndex ?? null;
  const endIndex = findGate(map, endGate)?.nodeIndex ?? null;
  const route =
    startIndex === null || endIndex === null ? null : findRoute(map.graph, [startIndex], endIndex);
  if (!route) {
    return null;
  }
  const { walkMinutes, checkpointIndex } = route;
  return { walkMinutes, checkpoint: checkpointIndex === null ? null : map.checkpoints[checkpointIndex].name };
}
