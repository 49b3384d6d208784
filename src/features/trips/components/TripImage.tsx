import Luggage from 'lucide-react-native/icons/luggage';
import type { StyleProp, ViewStyle } from 'react-native';

import type { SegmentLocation } from '@/api/schema';
import { DestinationImage } from '@/components/map';
import { Column, Icon } from '@/components/ui';
import { size, useTheme } from '@/theme';

export function TripImage({
  destination: { city, lat, lon },
  style,
}: {
  destination: SegmentLocation;
  style: StyleProp<ViewStyle>;
}) {
  const { colors } = useTheme();
  if (lat === null || lon === null) {
    return (
      <Column align="center" justify="center" style={[{ backgroundColor: colors.accentRange }, style]}>
        <Icon icon={Luggage} size={size.iconLarge} color="accent" />
      </Column>
    );
  }
  return <DestinationImage location={{ city, lat, lon }} style={style} />;
}
