import './i18n';

import type { ComponentType, PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ApiProvider } from './api/ApiProvider';
import type { ApiConnection } from './api/client';
import { SignOutStepsContext } from './api/SignOutStepsContext';
import { CrashBoundary, EnvironmentLabelContext, ToastHost } from './components/common';
import { ModalHost } from './components/modals';
import { DeviceContext } from './device/DeviceContext';
import type { DeviceServices } from './device/services';
import { SignInAccessoryContext, type SignInAccessoryProps } from './features/auth';
import { setRegionalSettings } from './i18n/regionalSettings';
import { NavigationProvider } from './navigation/NavigationProvider';
import { navigationRef } from './navigation/routes';
import { SIGN_OUT_STEPS } from './signOutSteps';
import { ThemeProvider } from './theme';

export interface AppProps {
  services: DeviceServices;
  connection: ApiConnection;
  /** Marks a build whose data is not real. */
  environmentLabel?: string;
  /** Rendered at the end of the sign-in screen. */
  signInAccessory?: ComponentType<SignInAccessoryProps>;
}

function openSignIn() {
  navigationRef.navigate('SignIn');
}

export function AppProviders({
  services,
  connection,
  environmentLabel,
  signInAccessory,
  children,
}: PropsWithChildren<AppProps>) {
  setRegionalSettings(services.regionalSettings);
  return (
    <GestureHandlerRootView>
      <DeviceContext value={services}>
        <EnvironmentLabelContext value={environmentLabel}>
          <ThemeProvider>
            <CrashBoundary>
              <ApiProvider connection={connection} onSignInRequired={openSignIn}>
                <NavigationProvider>
                  <SignOutStepsContext value={SIGN_OUT_STEPS}>
                    <SignInAccessoryContext value={signInAccessory}>
                      <ModalHost>{children}</ModalHost>
                    </SignInAccessoryContext>
                  </SignOutStepsContext>
                </NavigationProvider>
              </ApiProvider>
            </CrashBoundary>
            <ToastHost />
          </ThemeProvider>
        </EnvironmentLabelContext>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}
