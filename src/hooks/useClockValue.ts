import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 5_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Derives a value from the current epoch milliseconds, and renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean | undefined>(
  deriveValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => deriveValue(Date.now()));
}
