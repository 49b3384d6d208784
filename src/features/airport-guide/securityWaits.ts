import { HOUR_MS } from '@/api/queryClient';
import type { Checkpoint, SecurityWait } from '@/api/schema';

/** An older measurement is still listed with its age, but no longer counts towards a route's time. */
const MAX_WAIT_AGE_MS = HOUR_MS;

/** Minutes by checkpoint index; null where no current wait is known. */
export type CheckpointWaits = (number | null)[];

function normalizeCheckpointName(name: string): string {
  return name.toLowerCase().replace(/security|check ?point|[\s.,:;()#/-]/g, '');
}

export function isWaitCurrent(wait: SecurityWait, now: number): boolean {
  return now - Date.parse(wait.updatedAt) <= MAX_WAIT_AGE_MS;
}

function findLongestWait(waits: SecurityWait[], now: number): SecurityWait | undefined {
  return waits
    .filter(wait => isWaitCurrent(wait, now))
    .sort((first, second) => second.minutes - first.minutes)[0];
}

export function matchCheckpointWaits(
  checkpoints: Checkpoint[],
  waits: SecurityWait[],
  now: number,
): CheckpointWaits {
  return checkpoints.map(({ name }) => {
    const matches = waits.filter(
      wait => normalizeCheckpointName(wait.checkpoint) === normalizeCheckpointName(name),
    );
    return findLongestWait(matches, now)?.minutes ?? null;
  });
}

/** Returns the longest current wait that a passenger of `terminal` can meet. */
export function selectTerminalWait(
  waits: SecurityWait[],
  terminal: string | null | undefined,
  now: number,
): SecurityWait | undefined {
  return findLongestWait(
    waits.filter(wait => !terminal || !wait.terminal || wait.terminal === terminal),
    now,
  );
}
