import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';

import type { AirportVenue, Gate, MapPoint, TerminalMap } from '@/api/schema';
import { joinDetails } from '@/i18n/text';
import type { Tone } from '@/theme';

import type { NavigationPlan } from '../hooks/useNavigationPlan';
import { LANDMARK_ICONS, VENUE_SYMBOLS } from '../icons';
import { buildGateStart } from '../routing/routeStarts';
import { getFloorName } from './floorNames';

export type MarkerTarget =
  | { type: 'gate'; gate: Gate }
  | { type: 'venue'; venue: AirportVenue }
  | { type: 'level'; level: number }
  | { type: 'checkpoint' };

export type MarkerShape =
  | { kind: 'label'; text: string; tone?: 'accent' | 'success' }
  | { kind: 'icon'; icon: LucideIcon; tone?: Tone }
  | { kind: 'dot'; isLive: boolean };

export interface Marker {
  id: string;
  point: MapPoint;
  shape: MarkerShape;
  accessibilityLabel: string;
  target?: MarkerTarget;
  /** Drawn on every floor, like the route, and even where it overlaps another marker. */
  isRequired?: boolean;
  /** Drawn to the right of its point, which leaves the route through that point visible. */
  isBeside?: boolean;
}

type MarkerPlan = Pick<NavigationPlan, 'gate' | 'route' | 'position' | 'checkpointWaits'>;

function buildGateMarker(gate: Gate, isDestination: boolean): Marker {
  return {
    id: `gate:${gate.name}`,
    point: gate,
    shape: { kind: 'label', text: gate.name, tone: isDestination ? 'accent' : undefined },
    accessibilityLabel: t('airportGuide:gate', { name: gate.name }),
    target: { type: 'gate', gate },
    isRequired: isDestination,
  };
}

function buildVenueMarker(venue: AirportVenue, isSelected: boolean): Marker {
  return {
    id: `venue:${venue.id}`,
    point: venue.point,
    shape: isSelected
      ? { kind: 'label', text: venue.name, tone: 'accent' }
      : { kind: 'icon', ...VENUE_SYMBOLS[venue.type] },
    accessibilityLabel: venue.name,
    target: { type: 'venue', venue },
    isRequired: isSelected,
  };
}

function listCheckpointMarkers(map: TerminalMap, { route, checkpointWaits }: MarkerPlan): Marker[] {
  return map.checkpoints.map((checkpoint, index) => {
    const minutes = checkpointWaits[index];
    const text =
      minutes === null ? t('airportGuide:map.security') : t('airportGuide:map.securityWithWait', { minutes });
    const hasLabel = route?.checkpointIndex === index;
    return {
      id: `checkpoint:${index}`,
      point: checkpoint,
      shape: hasLabel
        ? { kind: 'label', text, tone: 'success' }
        : { kind: 'icon', icon: LANDMARK_ICONS.checkpoint, tone: 'success' },
      accessibilityLabel: joinDetails(checkpoint.name, text),
      target: { type: 'checkpoint' },
      isRequired: hasLabel,
      isBeside: hasLabel,
    };
  });
}

/** Marks both ends of each level change. Pressing one shows the other level. */
function listLevelChangeMarkers(map: TerminalMap, points: MapPoint[]): Marker[] {
  function buildMarker(index: number, otherLevel: number, key: 'toLevel' | 'fromLevel'): Marker {
    const text = t(`airportGuide:map.${key}`, { name: getFloorName(map, otherLevel) });
    return {
      id: `${key}:${index}`,
      point: points[index],
      shape: { kind: 'label', text, tone: 'accent' },
      accessibilityLabel: text,
      target: { type: 'level', level: otherLevel },
      isBeside: true,
    };
  }
  const indexes = points
    .map((_, index) => index)
    .filter(index => index > 0 && points[index].level !== points[index - 1].level);
  return [
    ...indexes.map(index => buildMarker(index - 1, points[index].level, 'toLevel')),
    ...indexes.map(index => buildMarker(index, points[index - 1].level, 'fromLevel')),
  ];
}

function listDotMarkers({ route, position }: MarkerPlan): Marker[] {
  const markers: Marker[] = [];
  if (position.status === 'available') {
    markers.push({
      id: 'position',
      point: position.point,
      shape: { kind: 'dot', isLive: true },
      accessibilityLabel: t('airportGuide:map.position'),
      isRequired: true,
    });
  }
  if (route && !['position', 'gate'].includes(route.start.kind)) {
    markers.push({
      id: 'start',
      point: route.points[0],
      shape: { kind: 'dot', isLive: false },
      accessibilityLabel: t('airportGuide:map.start'),
      isRequired: true,
    });
  }
  return markers;
}

/** Returns the markers of a level, most important first. */
export function listMarkers(
  map: TerminalMap,
  level: number,
  plan: MarkerPlan,
  venues: AirportVenue[],
  selectedVenueId: string | undefined,
): Marker[] {
  const gateMarkers = map.gates.map(gate => {
    const marker = buildGateMarker(gate, gate === plan.gate);
    return buildGateStart(gate).id === plan.route?.start.id ? { ...marker, isRequired: true } : marker;
  });
  const landmarkMarkers = map.landmarks.map((landmark, index): Marker => ({
    id: `landmark:${index}`,
    point: landmark,
    shape: { kind: 'icon', icon: LANDMARK_ICONS[landmark.kind] },
    accessibilityLabel: t(`airportGuide:starts.${landmark.kind}`),
  }));
  const markers = [
    ...listDotMarkers(plan),
    ...listLevelChangeMarkers(map, plan.route?.points ?? []),
    ...gateMarkers,
    ...listCheckpointMarkers(map, plan),
    ...venues.map(venue => buildVenueMarker(venue, venue.id === selectedVenueId)),
    ...landmarkMarkers,
  ];
  return [
    ...markers.filter(marker => marker.isRequired),
    ...markers.filter(marker => !marker.isRequired && marker.point.level === level),
  ];
}
