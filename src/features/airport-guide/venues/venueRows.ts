import { t } from 'i18next';

import type { AirportVenue, Gate, WalkwayGraph } from '@/api/schema';
import { joinDetails } from '@/i18n/text';

import { searchGraph, type Route } from '../routing/routeSearch';

export const VENUE_TYPES = ['food', 'shop', 'lounge', 'other'] as const;
export const VENUE_SIDES = ['any', 'airside', 'landside'] as const;

export interface VenueFilters {
  type: AirportVenue['type'] | null;
  side: (typeof VENUE_SIDES)[number];
}

export const NO_VENUE_FILTERS: VenueFilters = { type: null, side: 'any' };

export interface VenueRow {
  venue: AirportVenue;
  isOnRoute?: boolean;
  /** Infinity when the venue is not in the gate's secure area. */
  secondsFromGate?: number;
}

export function getVenueSide({ airside }: AirportVenue): 'airside' | 'landside' | 'unknown' {
  if (airside === null) {
    return 'unknown';
  }
  return airside ? 'airside' : 'landside';
}

/** A venue whose side is unknown is listed only when no side is selected. */
export function filterVenueRows(rows: VenueRow[], { type, side }: VenueFilters): VenueRow[] {
  return rows.filter(
    ({ venue }) => (!type || venue.type === type) && (side === 'any' || getVenueSide(venue) === side),
  );
}

/** Orders the venues on the route first, and then by their distance from the gate. */
export function rankVenues(
  venues: AirportVenue[],
  graph: WalkwayGraph,
  gate: Gate | undefined,
  route: Route | null,
): VenueRow[] {
  if (!gate || gate.nodeIndex === null) {
    return venues.map(venue => ({ venue }));
  }
  const { costs } = searchGraph(graph, [gate.nodeIndex], { avoidsCheckpoints: true });
  const routeNodeIndexes = new Set<number | null>(route?.edges.map(edge => edge.startIndex));
  return venues
    .map(venue => ({
      venue,
      isOnRoute: routeNodeIndexes.has(venue.nodeIndex),
      secondsFromGate:
        venue.nodeIndex === null || venue.airside === false ? Infinity : costs[venue.nodeIndex],
    }))
    .sort(
      (first, second) =>
        Number(second.isOnRoute) - Number(first.isOnRoute) ||
        // Two infinite distances subtract to NaN.
        first.secondsFromGate - second.secondsFromGate ||
        0,
    );
}

function describeVenueLocation({ venue, isOnRoute, secondsFromGate = Infinity }: VenueRow): string | null {
  if (isOnRoute) {
    return t('airportGuide:venues.onRoute');
  }
  return secondsFromGate === Infinity
    ? venue.terminal
    : t('airportGuide:venues.fromGate', { minutes: Math.max(1, Math.ceil(secondsFromGate / 60)) });
}

export function describeVenue(row: VenueRow): string {
  const { category, type } = row.venue;
  return joinDetails(category ?? t(`airportGuide:venues.typeNames.${type}`), describeVenueLocation(row));
}
