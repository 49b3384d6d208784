import { FIXTURE_NOW } from '../fixtures/clock';
import { noop } from './noop';

/** The props of a view whose query has succeeded. */
export const LOADED_STATE = {
  error: null,
  cachedAt: FIXTURE_NOW,
  isSignedIn: true,
  isOffline: false,
  isRefreshing: false,
  onRefresh: noop,
};
