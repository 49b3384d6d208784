import { t } from 'i18next';

import type { Gate, Landmark, TerminalMap } from '@/api/schema';

import { findRoute, type Route, type RouteOptions } from './routeSearch';

export const POSITION_START_ID = 'position';

/** In order of preference as the default start. */
const LANDMARK_START_KINDS = ['checkIn', 'entrance', 'station', 'baggageClaim'] as const;

export interface RouteStart {
  id: string;
  kind: Landmark['kind'] | 'position' | 'checkpoint' | 'gate';
  label: string;
  terminal: string | null;
  /** A terminal has several desks or doors; the route starts from the best one. */
  nodeIndexes: number[];
}

export interface PlannedRoute extends Route {
  start: RouteStart;
}

export function buildPositionStart(nodeIndex: number): RouteStart {
  return {
    id: POSITION_START_ID,
    kind: 'position',
    label: t('airportGuide:starts.position'),
    terminal: null,
    nodeIndexes: [nodeIndex],
  };
}

export function buildGateStart({ name, terminal, nodeIndex }: Gate): RouteStart {
  return {
    id: `gate:${name}`,
    kind: 'gate',
    label: t('airportGuide:gate', { name }),
    terminal,
    nodeIndexes: nodeIndex === null ? [] : [nodeIndex],
  };
}

/** Returns one start per kind of landmark and terminal, then one per checkpoint. */
export function listFixedStarts(map: TerminalMap): RouteStart[] {
  const landmarkStarts = LANDMARK_START_KINDS.flatMap(kind => {
    const landmarks = map.landmarks.filter(landmark => landmark.kind === kind);
    return [...new Set(landmarks.map(landmark => landmark.terminal))].sort().map(terminal => ({
      id: `${kind}:${terminal}`,
      kind,
      label: t(`airportGuide:starts.${kind}`),
      terminal,
      nodeIndexes: landmarks
        .filter(landmark => landmark.terminal === terminal)
        .map(({ nodeIndex }) => nodeIndex),
    }));
  });
  const checkpointStarts = map.checkpoints.map(({ name, terminal }, index): RouteStart => ({
    id: `checkpoint:${name}`,
    kind: 'checkpoint',
    label: name,
    terminal,
    nodeIndexes: map.graph.edges.filter(edge => edge[4] === index).map(([startIndex]) => startIndex),
  }));
  return [...landmarkStarts, ...checkpointStarts.filter(start => start.nodeIndexes.length > 0)];
}

/** `starts` are in order of preference by kind. Of the first kind that has a route, the quickest start wins. */
export function planRoute(
  map: TerminalMap,
  starts: RouteStart[],
  gate: Gate,
  options: RouteOptions,
): PlannedRoute | null {
  if (gate.nodeIndex === null) {
    return null;
  }
  for (const kind of new Set(starts.map(start => start.kind))) {
    const candidates = starts.filter(start => start.kind === kind);
    const route = findRoute(
      map.graph,
      candidates.flatMap(start => start.nodeIndexes),
      gate.nodeIndex,
      options,
    );
    const startIndex = route?.edges[0]?.startIndex ?? gate.nodeIndex;
    const start = candidates.find(candidate => candidate.nodeIndexes.includes(startIndex));
    if (route && start) {
      return { ...route, start };
    }
  }
  return null;
}
