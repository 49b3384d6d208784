import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINUTE_MS } from '@/api/queryClient';
import { listGreatCirclePoints, WorldMap, type MapLine, type MapMarker } from '@/components/map';
import { useNow } from '@/hooks/useNow';
import { radius, spacing } from '@/theme';

import { formatFlightRoute } from '../describeFlight';
import type { FlightPhase, LiveFlight } from '../liveFlight';
import { estimatePlane, getCoordinates } from '../planePosition';

/** Equal to the duration of the marker's animation, so that the plane never stands still. */
const POSITION_INTERVAL_MS = 1_000;

/** Returns the origin, the destination, and after a diversion the airport that the flight was bound for. */
function listAirportMarkers({ startLocation, endLocation, status }: LiveFlight): MapMarker[] {
  const airports = [startLocation, endLocation, ...(status?.divertedTo ? [status.destination] : [])];
  return airports.flatMap((airport, index): MapMarker[] => {
    const position = getCoordinates(airport);
    const tone = index < 2 ? 'accent' : 'neutral';
    return position ? [{ id: String(index), position, label: airport.code ?? airport.city, tone }] : [];
  });
}

export function FlightMap({ flight, phase }: { flight: LiveFlight; phase: FlightPhase }) {
  const { t } = useTranslation('flightStatus');
  const isMoving = useIsFocused() && phase === 'enRoute';
  const plane = estimatePlane(flight, useNow(isMoving ? POSITION_INTERVAL_MS : MINUTE_MS));
  const markers = useMemo(() => listAirportMarkers(flight), [flight]);
  const [origin, destination] = markers.map(marker => marker.position);
  const focus = useMemo(() => {
    const reportedPosition = flight.status && getCoordinates(flight.status);
    return [
      ...markers.map(marker => marker.position),
      ...(origin && destination ? listGreatCirclePoints(origin, destination) : []),
      ...(reportedPosition ? [reportedPosition] : []),
    ];
  }, [flight.status, markers, origin, destination]);

  function listLines(): MapLine[] {
    if (!origin || !destination) {
      return [];
    }
    return plane
      ? [
          { id: 'flown', from: origin, to: plane.position },
          { id: 'remaining', from: destination, to: plane.position, isDashed: true },
        ]
      : [{ id: 'route', from: origin, to: destination, isDashed: phase !== 'arrived' }];
  }

  return (
    <WorldMap
      label={t('mapLabel', { route: formatFlightRoute(flight) })}
      style={StyleSheet.absoluteFill}
      focus={focus}
      markers={markers}
      lines={listLines()}
      plane={plane}
      topInset={useSafeAreaInsets().top + spacing.xxl + spacing.lg}
      bottomInset={radius.card}
      isInteractive={false}
    />
  );
}
