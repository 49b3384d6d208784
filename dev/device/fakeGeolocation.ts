import type { PositionUpdate } from '@/device/geolocation';

export function createFakeGeolocation() {
  const listeners = new Set<(update: PositionUpdate) => void>();
  let currentUpdate: PositionUpdate = { status: 'unavailable' };
  return {
    watchPosition(onUpdate: (update: PositionUpdate) => void): () => void {
      listeners.add(onUpdate);
      onUpdate(currentUpdate);
      return () => listeners.delete(onUpdate);
    },
    sendUpdate(update: PositionUpdate): void {
      currentUpdate = update;
      listeners.forEach(listener => listener(update));
    },
  };
}
