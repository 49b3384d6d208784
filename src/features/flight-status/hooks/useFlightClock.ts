import { useNow } from '@/hooks/useNow';

const TICK_INTERVAL_MS = 10_000;

/** Returns the current epoch milliseconds, often enough for countdowns in minutes. */
export function useFlightClock(): number {
  return useNow(TICK_INTERVAL_MS);
}
