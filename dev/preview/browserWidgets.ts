import type { HomeScreenWidgets } from '@/device/widgets';

export const WIDGET_SNAPSHOT_KEY = 'preview.widgetSnapshot';

/** Keeps the last snapshot in localStorage, where Playwright and the browser's developer tools can read it. */
export const browserWidgets: HomeScreenWidgets = {
  saveSnapshot: async snapshot => localStorage.setItem(WIDGET_SNAPSHOT_KEY, JSON.stringify(snapshot)),
};
