/** The flights of the multi-city form, and the rules for editing them. */
import { t } from 'i18next';

import type { Location } from '@/api/schema';

import type { FlightCriteriaLeg } from '../flights/flightForm';

export const MIN_LEG_COUNT = 2;
export const MAX_LEG_COUNT = 6;
export const LEG_FIELDS = ['origin', 'destination', 'date'] as const;

export type LegField = (typeof LEG_FIELDS)[number];
/** The name of the field in a search request, under which the server reports its error. */
export type LegFieldPath = `legs.${number}.${LegField}`;
export type LegErrors = Partial<Record<LegFieldPath, string>>;

export interface LegDraft {
  origin: Location | null;
  destination: Location | null;
  date: string | null;
}

export function listMissingLegFields(leg: LegDraft): LegField[] {
  return LEG_FIELDS.filter(field => leg[field] === null);
}

export function isCompleteLeg(leg: LegDraft): leg is FlightCriteriaLeg {
  return listMissingLegFields(leg).length === 0;
}

export function findMissingLegErrors(legs: LegDraft[]): LegErrors {
  return Object.fromEntries(
    legs.flatMap((leg, index) =>
      listMissingLegFields(leg).map(field => [`legs.${index}.${field}`, t(`search:missing.${field}`)]),
    ),
  );
}

/** Adds a leg that starts where the last one ends. */
export function appendLeg(legs: LegDraft[]): LegDraft[] {
  return [...legs, { origin: legs.at(-1)?.destination ?? null, destination: null, date: null }];
}

/** The next leg's origin follows a changed destination, unless the user chose another origin for it. */
export function replaceLeg(legs: LegDraft[], legIndex: number, changedLeg: LegDraft): LegDraft[] {
  const previousDestination = legs[legIndex].destination;
  return legs.map((leg, index) => {
    if (index === legIndex + 1 && (!leg.origin || leg.origin.code === previousDestination?.code)) {
      return { ...leg, origin: changedLeg.destination };
    }
    return index === legIndex ? changedLeg : leg;
  });
}

/** Returns the first date on which the leg at `legIndex` can depart. */
export function getEarliestLegDate(legs: LegDraft[], legIndex: number, today: string): string {
  return legs.slice(0, legIndex).reduce((latest, { date }) => (date && date > latest ? date : latest), today);
}
