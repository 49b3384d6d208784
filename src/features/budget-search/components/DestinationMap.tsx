import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { DestinationFare, Location } from '@/api/schema';
import { WorldMap, type MapMarker } from '@/components/map';
import { formatPrice } from '@/i18n/money';
import { radius } from '@/theme';

interface DestinationMapProps {
  origins: Location[];
  /** Cheapest first, which is also the priority of their labels. */
  fares: DestinationFare[];
  currency: string;
  selectedCode?: string;
  style: StyleProp<ViewStyle>;
  onSelect: (code: string) => void;
}

export function DestinationMap({
  origins,
  fares,
  currency,
  selectedCode,
  style,
  onSelect,
}: DestinationMapProps) {
  const { t } = useTranslation('fares');
  const markers = useMemo(
    (): MapMarker[] => [
      ...origins.map((origin, index): MapMarker => ({
        id: `origin-${index}`,
        position: origin,
        tone: 'neutral',
      })),
      ...fares.map(({ destination, price }) => {
        const label = formatPrice(price, currency);
        return {
          id: destination.code,
          position: destination,
          label,
          accessibilityLabel: t('destinations.marker', { city: destination.city, price: label }),
          isSelected: destination.code === selectedCode,
        };
      }),
    ],
    [origins, fares, currency, selectedCode, t],
  );
  const focus = useMemo(() => markers.map(marker => marker.position), [markers]);
  const lines = markers
    .filter(marker => marker.isSelected)
    .flatMap(marker =>
      origins.map((origin, index) => ({
        id: `${marker.id}-${index}`,
        from: origin,
        to: marker.position,
        isDashed: true,
      })),
    );

  return (
    <WorldMap
      label={t('destinations.map')}
      focus={focus}
      markers={markers}
      lines={lines}
      bottomInset={radius.card}
      onMarkerPress={onSelect}
      style={style}
    />
  );
}
