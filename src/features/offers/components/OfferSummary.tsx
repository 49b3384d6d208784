import { View } from 'react-native';

import type { OfferSnapshot } from '@/api/schema';
import { RemotePhoto } from '@/components/common';
import { Column, Row, Text } from '@/components/ui';
import { createStyles, radius, size, spacing } from '@/theme';

import { CarDrawing } from '../cars/CarDrawing';
import { describeOffer } from '../describeOffer';

/** A hotel or car offer in three lines, without a card or a price. */
export function OfferSummary({ snapshot }: { snapshot: OfferSnapshot }) {
  const { title, subtitle, details } = describeOffer(snapshot);
  return (
    <Row gap="md">
      <OfferThumbnail snapshot={snapshot} />
      <Column fill accessible>
        <Text variant="value">{title}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
        <Text variant="caption" color="caption">
          {details}
        </Text>
      </Column>
    </Row>
  );
}

/** The picture of a hotel or car offer. */
export function OfferThumbnail({ snapshot }: { snapshot: OfferSnapshot }) {
  const styles = useStyles();
  return snapshot.query.kind === 'hotel' ? (
    <RemotePhoto url={snapshot.hotels[0].photoUrls[0]} style={styles.thumbnail} />
  ) : (
    <View style={styles.thumbnail}>
      <CarDrawing carClass={snapshot.cars[0].carClass} width={size.row - spacing.xs} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  thumbnail: {
    width: size.row,
    height: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.accentTint,
  },
}));
