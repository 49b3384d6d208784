import type { HomeScreenWidgets, WidgetSnapshot } from '@/device/widgets';

export function createFakeWidgets(): HomeScreenWidgets & { snapshot: WidgetSnapshot | null } {
  return {
    snapshot: null,
    async saveSnapshot(snapshot) {
      this.snapshot = snapshot;
    },
  };
}
