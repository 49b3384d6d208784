/** Shortest paths over the walkway graph. Its directed edges already enforce security and one-way rules. */
import FastPriorityQueue from 'fastpriorityqueue';

import type { MapPoint, WalkwayGraph } from '@/api/schema';

import type { CheckpointWaits } from '../securityWaits';

export type EdgeKind = WalkwayGraph['edges'][number][3];

export interface Edge {
  startIndex: number;
  endIndex: number;
  seconds: number;
  kind: EdgeKind;
  checkpointIndex: number | null;
}

export interface RouteOptions {
  isStepFree?: boolean;
  avoidsCheckpoints?: boolean;
  checkpointWaits?: CheckpointWaits;
}

export interface Route {
  /** `edges[i]` leads from `points[i]` to `points[i + 1]`. */
  points: MapPoint[];
  edges: Edge[];
  walkMinutes: number;
  checkpointIndex: number | null;
}

const outgoingEdgeCache = new WeakMap<WalkwayGraph, Edge[][]>();

function getOutgoingEdges(graph: WalkwayGraph): Edge[][] {
  let outgoingEdges = outgoingEdgeCache.get(graph);
  if (!outgoingEdges) {
    outgoingEdges = graph.nodes.map(() => []);
    for (const [startIndex, endIndex, seconds, kind, checkpointIndex] of graph.edges) {
      outgoingEdges[startIndex].push({ startIndex, endIndex, seconds, kind, checkpointIndex });
    }
    outgoingEdgeCache.set(graph, outgoingEdges);
  }
  return outgoingEdges;
}

function getNodePoint(graph: WalkwayGraph, nodeIndex: number): MapPoint {
  const [x, y, level] = graph.nodes[nodeIndex];
  return { x, y, level };
}

export function measureDistance(first: Pick<MapPoint, 'x' | 'y'>, second: Pick<MapPoint, 'x' | 'y'>): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function computeEdgeCost(graph: WalkwayGraph, edge: Edge, options: RouteOptions): number {
  if (options.isStepFree && (edge.kind === 'stairs' || edge.kind === 'escalator')) {
    return Infinity;
  }
  if (edge.checkpointIndex === null) {
    return edge.seconds;
  }
  const waitMinutes = options.checkpointWaits?.[edge.checkpointIndex] ?? graph.assumedWaitMinutes;
  return options.avoidsCheckpoints ? Infinity : edge.seconds + 60 * waitMinutes;
}

/** Runs Dijkstra's algorithm from all of `startIndexes`, until `endIndex` if given. Costs are in seconds. */
export function searchGraph(
  graph: WalkwayGraph,
  startIndexes: number[],
  options: RouteOptions,
  endIndex?: number,
) {
  const outgoingEdges = getOutgoingEdges(graph);
  const costs = new Float64Array(graph.nodes.length).fill(Infinity);
  const incomingEdges = new Array<Edge | undefined>(graph.nodes.length);
  const queue = new FastPriorityQueue<{ nodeIndex: number; cost: number }>(
    (first, second) => first.cost < second.cost,
  );
  for (const nodeIndex of startIndexes) {
    costs[nodeIndex] = 0;
    queue.add({ nodeIndex, cost: 0 });
  }

  for (let entry = queue.poll(); entry && entry.nodeIndex !== endIndex; entry = queue.poll()) {
    for (const edge of outgoingEdges[entry.nodeIndex]) {
      const cost = entry.cost + computeEdgeCost(graph, edge, options);
      if (cost < costs[edge.endIndex]) {
        costs[edge.endIndex] = cost;
        incomingEdges[edge.endIndex] = edge;
        queue.add({ nodeIndex: edge.endIndex, cost });
      }
    }
  }
  return { costs, incomingEdges };
}

/** Returns the quickest route, security wait included, from whichever of `startIndexes` is best. */
export function findRoute(
  graph: WalkwayGraph,
  startIndexes: number[],
  endIndex: number,
  options: RouteOptions = {},
): Route | null {
  const { costs, incomingEdges } = searchGraph(graph, startIndexes, options, endIndex);
  if (costs[endIndex] === Infinity) {
    return null;
  }
  const edges: Edge[] = [];
  for (let edge = incomingEdges[endIndex]; edge; edge = incomingEdges[edge.startIndex]) {
    edges.push(edge);
  }
  edges.reverse();
  return {
    points: [...edges.map(edge => edge.startIndex), endIndex].map(index => getNodePoint(graph, index)),
    edges,
    walkMinutes: Math.ceil(edges.reduce((seconds, edge) => seconds + edge.seconds, 0) / 60),
    checkpointIndex: edges.find(edge => edge.checkpointIndex !== null)?.checkpointIndex ?? null,
  };
}
