import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 5_000;

const listeners = new Set<() => void>();
let stopClock: () => void;

function notifyListeners(): void {
  listeners.forEach(listener => listener());
}

function startClock(): () => void {
  const timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** All subscribers share one timer, because a long timeline has hundreds, and they then update in one commit. */
function subscribeToClock(onTick: () => void): () => void {
  if (listeners.size === 0) {
    stopClock = startClock();
  }
  listeners.add(onTick);
  return () => {
    listeners.delete(onTick);
    if (listeners.size === 0) {
      stopClock();
    }
  };
}

/** Derives a value from the current epoch milliseconds, and renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean | undefined>(
  deriveValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => deriveValue(Date.now()));
}
