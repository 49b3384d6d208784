import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Intercepts Android's back action while `isActive` and the screen is on top. The handler that was activated last wins. */
export function useBackHandler(isActive: boolean, onBack: () => void): void {
  // Undefined inside a modal, because a portal renders outside the navigator.
  const navigation = useContext(NavigationContext);
  const handleBack = useEffectEvent(() => {
    const isOnTop = navigation?.isFocused() ?? true;
    if (isOnTop) {
      onBack();
    }
    return isOnTop;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isActive]);
}
