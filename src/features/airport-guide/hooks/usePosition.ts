import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import { useDevice } from '@/device/DeviceContext';
import type { PositionUpdate } from '@/device/geolocation';

/** Watches the position while `isEnabled` and the screen is focused. `update` is null until the first answer. */
export function usePosition(isEnabled: boolean) {
  const { geolocation } = useDevice();
  const [update, setUpdate] = useState<PositionUpdate | null>(null);
  const [isInSettings, setIsInSettings] = useState(false);
  const shouldWatch = useIsFocused() && isEnabled && !isInSettings;

  useEffect(
    () => (shouldWatch ? geolocation.watchPosition(setUpdate) : undefined),
    [geolocation, shouldWatch],
  );

  // Returning from the system settings starts a new watch, which picks up a changed permission.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        setIsInSettings(false);
      }
    });
    return () => subscription.remove();
  }, []);

  function openSettings() {
    setIsInSettings(true);
    Linking.openSettings();
  }

  return { update, openSettings };
}
