import { removeAccountQueries } from './api/persistedQueries';
import type { SignOutStep } from './api/SignOutStepsContext';
import { clearCachedGuides } from './features/airport-guide';
import { clearNotifications } from './features/notifications';
import { clearSearchForms, clearSearchHistory } from './features/search';
import { publishWidgetSnapshot } from './features/widgets';

/**
 * Removes an account's data from the phone at sign-out, at deletion, and before another account signs in. The
 * steps run concurrently, after the session state is cleared. One that fails does not stop the others.
 */
export const SIGN_OUT_STEPS: SignOutStep[] = [
  clearNotifications,
  removeAccountQueries,
  clearCachedGuides,
  clearSearchForms,
  clearSearchHistory,
  publishWidgetSnapshot,
];
