import { t } from 'i18next';

import type { TravellerRequirements, TravellerSlot, TravellerSummary } from '@/api/schema';
import { formatDate } from '@/i18n/dates';

export interface SlotAssignment {
  slot: TravellerSlot;
  traveller?: TravellerSummary;
  /** Why the booking cannot be made with this traveller, or without one. */
  problem?: string;
}

function fitsSlot(
  { earliestBirthDate, latestBirthDate }: TravellerSlot,
  { birthDate }: TravellerSummary,
): boolean {
  return birthDate >= (earliestBirthDate ?? birthDate) && birthDate <= (latestBirthDate ?? birthDate);
}

function findProblem(
  slot: TravellerSlot,
  traveller: TravellerSummary | undefined,
  passportValidThrough: string | null,
): string | undefined {
  if (!traveller) {
    return t('checkout:travellers.problems.missing');
  }
  const name = traveller.firstName;
  if (!fitsSlot(slot, traveller)) {
    return t(`checkout:travellers.problems.${slot.role}`, { name });
  }
  if (!passportValidThrough) {
    return undefined;
  }
  if (!traveller.passportExpiry) {
    return t('checkout:travellers.problems.noPassport', { name });
  }
  if (traveller.passportExpiry < passportValidThrough) {
    const date = formatDate(passportValidThrough, 'withYear');
    return t('checkout:travellers.problems.passportExpires', { name, date });
  }
}

/** Keeps the user's choice for each slot in `chosenIds`, and fills the others with saved travellers who fit. */
export function assignTravellers(
  { slots, passportValidThrough }: TravellerRequirements,
  travellers: TravellerSummary[],
  chosenIds: (string | undefined)[],
): SlotAssignment[] {
  const assigned = slots.map((_, index) => travellers.find(({ id }) => id === chosenIds[index]));
  const indexes = slots.map((_, index) => index);
  // An infant also fits a child's slot, so the infants' slots are filled first.
  for (const index of [...indexes.filter(other => slots[other].role === 'infant'), ...indexes]) {
    assigned[index] ??= travellers.find(
      traveller => !assigned.includes(traveller) && fitsSlot(slots[index], traveller),
    );
  }
  return slots.map((slot, index) => ({
    slot,
    traveller: assigned[index],
    problem: findProblem(slot, assigned[index], passportValidThrough),
  }));
}

/** Returns the ids by slot. A traveller who already has another slot swaps with the one at `slotIndex`. */
export function chooseTraveller(
  assignments: SlotAssignment[],
  slotIndex: number,
  travellerId: string,
): (string | undefined)[] {
  const replacedId = assignments[slotIndex].traveller?.id;
  const ids = assignments.map(({ traveller }) =>
    traveller?.id === travellerId ? replacedId : traveller?.id,
  );
  ids[slotIndex] = travellerId;
  return ids;
}
