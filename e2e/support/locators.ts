import type { Locator, Page } from '@playwright/test';

/** Finds text on the active screen only; covered screens and inactive tabs stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}
