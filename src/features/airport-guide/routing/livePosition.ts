import type { MapPoint, TerminalMap } from '@/api/schema';
import type { PositionUpdate } from '@/device/geolocation';

const MAX_WALKWAY_DISTANCE_METERS = 80;
const MAX_ACCURACY_METERS = 100;
/** A phone does not report its floor, so another level must be this much nearer than the likely one. */
const OTHER_LEVEL_PENALTY_METERS = 20;

export type LivePosition =
  | { status: 'available'; point: MapPoint; nodeIndex: number }
  | { status: 'pending' | 'denied' | 'unavailable' | 'away' };

/** Places the phone on the map and finds its nearest walkway node. */
export function locateOnMap(
  map: TerminalMap,
  update: PositionUpdate | null,
  likelyLevel: number,
): LivePosition {
  if (update?.status !== 'available') {
    return { status: update?.status ?? 'pending' };
  }
  const { lat, lon, accuracyMeters } = update.position;
  const { originLat, originLon, metersPerDegreeLat, metersPerDegreeLon } = map.projection;
  const x = (lon - originLon) * metersPerDegreeLon;
  const y = (originLat - lat) * metersPerDegreeLat;

  const distances = map.graph.nodes.map(
    ([nodeX, nodeY, level]) =>
      Math.hypot(nodeX - x, nodeY - y) + (level === likelyLevel ? 0 : OTHER_LEVEL_PENALTY_METERS),
  );
  const minDistance = distances.reduce((first, second) => Math.min(first, second));
  if (minDistance > Math.max(MAX_WALKWAY_DISTANCE_METERS, accuracyMeters)) {
    return { status: 'away' };
  }
  if (accuracyMeters > MAX_ACCURACY_METERS) {
    return { status: 'unavailable' };
  }
  const nodeIndex = distances.indexOf(minDistance);
  const [, , level] = map.graph.nodes[nodeIndex];
  return { status: 'available', point: { x, y, level }, nodeIndex };
}
