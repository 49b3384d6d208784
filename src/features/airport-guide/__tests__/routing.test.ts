import type { WalkwayGraph } from '@/api/schema';
import { bostonMap, buildPositionUpdate } from '@dev/fixtures/airportGuides';

import { findGate } from '../gateNames';
import { locateOnMap } from '../routing/livePosition';
import { findRoute } from '../routing/routeSearch';
import { listFixedStarts, planRoute } from '../routing/routeStarts';
import { listRouteSteps } from '../routing/routeSteps';

/** Node 0 leads to node 2 through a near checkpoint, and through a far one by way of node 1. */
const twoCheckpointGraph: WalkwayGraph = {
  nodes: [
    [0, 0, 0],
    [300, 0, 0],
    [0, 60, 0],
  ],
  edges: [
    [0, 2, 60, 'walk', 0],
    [0, 1, 240, 'walk', null],
    [1, 2, 240, 'walk', 1],
  ],
  assumedWaitMinutes: 15,
};

function listStepsFrom(startKind: string, gateName: string, isStepFree = false) {
  const starts = listFixedStarts(bostonMap).filter(start => start.kind === startKind);
  return listRouteSteps(planRoute(bostonMap, starts, findGate(bostonMap, gateName)!, { isStepFree })!);
}

it('takes the nearer checkpoint when the waits are equal', () => {
  expect(findRoute(twoCheckpointGraph, [0], 2, { checkpointWaits: [5, 5] })).toMatchObject({
    checkpointIndex: 0,
    walkMinutes: 1,
  });
});

it('takes a farther checkpoint when its shorter wait saves time', () => {
  expect(findRoute(twoCheckpointGraph, [0], 2, { checkpointWaits: [30, 5] })).toMatchObject({
    checkpointIndex: 1,
    walkMinutes: 8,
  });
});

it('finds no route against the direction of the edges', () => {
  expect(findRoute(twoCheckpointGraph, [2], 0)).toBeNull();
});

it('takes the escalator by default', () => {
  expect(listStepsFrom('station', 'C17')).toContainEqual({
    kind: 'levelChange',
    edgeKind: 'escalator',
    direction: 'up',
    level: 1,
  });
});

it('takes the elevator on a step-free route', () => {
  expect(listStepsFrom('station', 'C17', true).filter(step => step.kind === 'levelChange')).toEqual([
    { kind: 'levelChange', edgeKind: 'elevator', direction: 'up', level: 1 },
  ]);
});

it('lists the turns and the checkpoint in order', () => {
  const steps = listStepsFrom('checkIn', 'C17');

  expect(steps.map(step => (step.kind === 'walk' ? step.turn : step.kind))).toEqual([
    'straight',
    'left',
    'checkpoint',
    'straight',
    'slightRight',
    'right',
  ]);
});

it.each(['c17', 'C 17', 'C-017', 'Gate C17', 'C17B'])('finds gate C17 as %j', text => {
  expect(findGate(bostonMap, text)?.name).toBe('C17');
});

it('does not take gate C1 for C11', () => {
  expect(findGate(bostonMap, 'C1')).toBeUndefined();
});

it('treats a position far from the walkways as away', () => {
  expect(locateOnMap(bostonMap, buildPositionUpdate(2000, 0), 1)).toEqual({ status: 'away' });
});

it('does not use an approximate position', () => {
  expect(locateOnMap(bostonMap, buildPositionUpdate(0, 0, 2000), 1)).toEqual({ status: 'unavailable' });
});
