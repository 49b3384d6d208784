/** What this phone has already shown. The running app and the background task share it. */
import AsyncStorage from '@react-native-async-storage/async-storage';

export const DELIVERY_STATE_KEY = 'farewing.notificationDelivery';

export interface DeliveryState {
  version: 1;
  /** Notifications that were displayed or deliberately skipped, oldest first. */
  handledIds: string[];
  /** False until the first inbox of the session is read. */
  hasReadInbox: boolean;
  hasPushToken: boolean;
}

const INITIAL_STATE: DeliveryState = { version: 1, handledIds: [], hasReadInbox: false, hasPushToken: false };

export async function loadDeliveryState(): Promise<DeliveryState> {
  const storedState = await AsyncStorage.getItem(DELIVERY_STATE_KEY);
  return storedState ? JSON.parse(storedState) : INITIAL_STATE;
}

export async function updateDeliveryState(update: Partial<DeliveryState>): Promise<void> {
  await AsyncStorage.setItem(
    DELIVERY_STATE_KEY,
    JSON.stringify({ ...(await loadDeliveryState()), ...update }),
  );
}

export function clearDeliveryState(): Promise<void> {
  return AsyncStorage.removeItem(DELIVERY_STATE_KEY);
}
