import { useState } from 'react';

import type { AirportVenue, TerminalMap } from '@/api/schema';

import type { MapFocus } from '../map/TerminalMapView';
import type { PlannedRoute } from '../routing/routeStarts';
import type { NavigationPlan } from './useNavigationPlan';

/** A terminal up to this size is readable as a whole, which gives more context than the route alone. */
const MAX_OVERVIEW_METERS = 450;

interface MapSelection {
  routeKey: string;
  level?: number;
  venue?: AirportVenue;
}

/** Returns the level that the user is on, or else the one with most of the route. */
function chooseRouteLevel({ start, points }: PlannedRoute): number {
  const countPoints = (level: number) => points.filter(point => point.level === level).length;
  const levels = [...new Set(points.map(point => point.level))];
  return start.kind === 'position'
    ? levels[0]
    : levels.sort((first, second) => countPoints(second) - countPoints(first))[0];
}

/** Chooses the floor and the area to show: the user's selection, until the route's ends change. */
export function useMapFocus(map: TerminalMap, { route, gate, gateLevel }: NavigationPlan) {
  const routeKey = [route?.start.id, gate?.name].join();
  const [storedSelection, setSelection] = useState<MapSelection>({ routeKey });
  const [resetCount, setResetCount] = useState(0);
  const selection: MapSelection = storedSelection.routeKey === routeKey ? storedSelection : { routeKey };

  const { minX, minY, maxX, maxY } = map.bounds;
  const routeFocus: MapFocus = {
    key: routeKey,
    points:
      gate && Math.max(maxX - minX, maxY - minY) > MAX_OVERVIEW_METERS
        ? (route?.points ?? [gate])
        : [
            { x: minX, y: minY },
            { x: maxX, y: maxY },
          ],
  };

  return {
    level: selection.level ?? (route ? chooseRouteLevel(route) : gateLevel),
    focus: selection.venue ? { key: selection.venue.id, points: [selection.venue.point] } : routeFocus,
    selectedVenueId: selection.venue?.id,
    resetCount,
    showLevel: (level: number) => setSelection({ ...selection, level }),
    showVenue: (venue: AirportVenue) => setSelection({ routeKey, venue, level: venue.point.level }),
    resetView() {
      setSelection({ routeKey });
      setResetCount(count => count + 1);
    },
  };
}
