import type { Page } from '@playwright/test';

import { WIDGET_SNAPSHOT_KEY } from '../../dev/preview/browserWidgets';
import type { WidgetSnapshot } from '../../src/device/widgets';

/** Returns the last snapshot that the app handed to the widget service. */
export function readWidgetSnapshot(page: Page): Promise<WidgetSnapshot | null> {
  return page.evaluate(key => JSON.parse(localStorage.getItem(key) ?? 'null'), WIDGET_SNAPSHOT_KEY);
}
