import { t } from 'i18next';
import type { WidgetInfo } from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/device/widgets';
import { darkColors, lightColors, type Colors } from '@/theme';

import { AlertsWidget } from './AlertsWidget';
import { EmptyWidget, type WidgetContext } from './primitives';
import { TripsWidget } from './TripsWidget';

/** The names of the provider classes in the Android project. */
export const WIDGET_NAMES = ['TripsWidget', 'AlertsWidget'] as const;

/** Below this width, in dp, a widget uses its compact layout. */
const MIN_FULL_WIDTH = 320;

/** Builds an Android widget for both colour schemes. `snapshot` is null until the app has run. */
export function renderWidget(
  { widgetName, width }: Pick<WidgetInfo, 'widgetName' | 'width'>,
  snapshot: WidgetSnapshot | null,
  now: number,
) {
  const isTrips = widgetName === 'TripsWidget';

  function renderScheme(colors: Colors) {
    const context = { colors, now, isNarrow: width < MIN_FULL_WIDTH } as WidgetContext;
    if (!snapshot) {
      const title = t(isTrips ? 'widgets:trips.title' : 'widgets:alerts.title');
      const emptyState = { title, message: t('widgets:openApp') };
      return (
        <EmptyWidget
          context={context}
          icon={isTrips ? 'luggage' : 'bell'}
          url="farewing://"
          state={emptyState}
        />
      );
    }
    return isTrips ? (
      <TripsWidget context={context} content={snapshot.trips} />
    ) : (
      <AlertsWidget context={context} content={snapshot.alerts} />
    );
  }

  return { light: renderScheme(lightColors), dark: renderScheme(darkColors) };
}
