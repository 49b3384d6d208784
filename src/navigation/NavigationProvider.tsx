import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';

import { useTheme } from '@/theme';

import { useDeepLinks } from './deepLinks';
import { navigationRef } from './routes';

export function NavigationProvider({ children }: PropsWithChildren) {
  const { scheme, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(isReady);
  const theme: NavigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page, card: colors.card },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
}
