import { getActionFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '@/device/DeviceContext';

import { navigationRef, type RootStackParamList } from './routes';

const URL_PREFIX_PATTERN = /^(farewing:\/\/|https?:\/\/[^/]+\/)/;

const LINK_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  screens: {
    Tabs: { screens: { Trips: 'trips', Alerts: 'alerts', FlightStatus: 'flights', Profile: 'profile' } },
    Flight: 'flights/:flightKey([A-Z0-9]{3,6}-\\d{4}-\\d{2}-\\d{2}-[A-Z]{3})',
    TripDetail: 'trips/:tripId',
    AlertDetail: 'alerts/:alertId',
    SharedTrip: 't/:token',
    Gmail: 'gmail',
    Poll: 'p/:token',
    AirportGuide: 'airports/:iata([A-Z]{3})',
  },
};

/** Opens the screen that a `farewing://` or web URL names, on top of the current one. Ignores other URLs. */
function openDeepLink(url: string): void {
  const state = getStateFromPath(url.replace(URL_PREFIX_PATTERN, ''), LINK_CONFIG);
  const action = state && getActionFromState(state, LINK_CONFIG);
  if (action) {
    navigationRef.dispatch(action);
  }
}

export function useDeepLinks(isNavigationReady: boolean): void {
  const { links } = useDevice();
  useEffect(() => {
    if (!isNavigationReady) {
      return;
    }
    links.getInitialUrl().then(url => url && openDeepLink(url));
    return links.addUrlListener(openDeepLink);
  }, [isNavigationReady, links]);
}
