import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders, type AppProps } from './AppProviders';
import { AlertSync } from './features/alerts';
import { AccountSync } from './features/auth';
import { PendingBookingOpener } from './features/checkout';
import { MailSync } from './features/mail-import';
import { NotificationReceiver } from './features/notifications';
import { FlightSync, TripSync } from './features/trips';
import { WidgetSync } from './features/widgets';
import { RootNavigator } from './navigation/RootNavigator';

export function App(props: AppProps) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppProviders {...props}>
        <RootNavigator />
        <NotificationReceiver />
        <PendingBookingOpener />
        <TripSync />
        <FlightSync />
        <AlertSync />
        <WidgetSync />
        <MailSync />
        <AccountSync />
      </AppProviders>
    </SafeAreaProvider>
  );
}
