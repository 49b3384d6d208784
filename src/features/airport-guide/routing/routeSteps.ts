import simplify from 'simplify-js';

import type { MapPoint } from '@/api/schema';

import { measureDistance, type EdgeKind, type Route } from './routeSearch';

/** A smaller sideways move, such as around a pillar, is not an instruction. */
const SIMPLIFICATION_METERS = 8;
const MIN_WALK_METERS = 5;
const MIN_SLIGHT_TURN_DEGREES = 30;
const MIN_TURN_DEGREES = 60;

export type Turn = 'straight' | 'left' | 'right' | 'slightLeft' | 'slightRight';

interface WalkStep {
  kind: 'walk';
  turn: Turn;
  meters: number;
}

export type RouteStep =
  | WalkStep
  | { kind: 'checkpoint'; checkpointIndex: number }
  | { kind: 'levelChange'; edgeKind: EdgeKind; direction: 'up' | 'down'; level: number };

type Point = Pick<MapPoint, 'x' | 'y'>;

function classifyTurn(previous: Point, corner: Point, next: Point): Turn {
  const radians =
    Math.atan2(next.y - corner.y, next.x - corner.x) -
    Math.atan2(corner.y - previous.y, corner.x - previous.x);
  // y points south, so a positive angle is clockwise.
  const degrees = (((radians * 180) / Math.PI + 540) % 360) - 180;
  if (Math.abs(degrees) < MIN_SLIGHT_TURN_DEGREES) {
    return 'straight';
  }
  if (Math.abs(degrees) < MIN_TURN_DEGREES) {
    return degrees > 0 ? 'slightRight' : 'slightLeft';
  }
  return degrees > 0 ? 'right' : 'left';
}

function listWalkSteps(points: MapPoint[]): WalkStep[] {
  const corners = simplify(points, SIMPLIFICATION_METERS, true);
  const steps: WalkStep[] = [];
  for (let index = 1; index < corners.length; index += 1) {
    const meters = measureDistance(corners[index - 1], corners[index]);
    const turn =
      index === 1 ? 'straight' : classifyTurn(corners[index - 2], corners[index - 1], corners[index]);
    if (turn === 'straight' && steps.length > 0) {
      steps[steps.length - 1].meters += meters;
    } else {
      steps.push({ kind: 'walk', turn, meters });
    }
  }
  return steps
    .filter(step => step.meters >= MIN_WALK_METERS)
    .map(step => ({ ...step, meters: Math.round(step.meters / MIN_WALK_METERS) * MIN_WALK_METERS }));
}

export function listRouteSteps({ points, edges }: Route): RouteStep[] {
  const steps: RouteStep[] = [];
  let walkStartIndex = 0;
  edges.forEach(({ kind, checkpointIndex }, index) => {
    const { level } = points[index + 1];
    const levelChange = level - points[index].level;
    if (checkpointIndex === null && levelChange === 0) {
      return;
    }
    steps.push(
      ...listWalkSteps(points.slice(walkStartIndex, index + 1)),
      checkpointIndex === null
        ? { kind: 'levelChange', edgeKind: kind, direction: levelChange > 0 ? 'up' : 'down', level }
        : { kind: 'checkpoint', checkpointIndex },
    );
    walkStartIndex = index + 1;
  });
  return [...steps, ...listWalkSteps(points.slice(walkStartIndex))];
}
