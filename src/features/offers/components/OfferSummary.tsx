import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OfferSnapshot } from '@/api/schema';
import { AirlineTile, RemotePhoto } from '@/components/common';
import { Column, Row, Text } from '@/components/ui';
import { createStyles, radius, size, spacing } from '@/theme';

import { CarDrawing } from '../cars/CarDrawing';
import { describeOffer } from '../describeOffer';
import { summarizeLeg } from '../flights/flightRows';
import { indexBy } from '../resultRows';

/** A flight, hotel or car offer in three lines, without a card or a price. */
export function OfferSummary({ snapshot, trailing }: { snapshot: OfferSnapshot; trailing?: ReactNode }) {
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
      {trailing}
    </Row>
  );
}

export function OfferThumbnail({ snapshot }: { snapshot: OfferSnapshot }) {
  const styles = useStyles();
  switch (snapshot.query.kind) {
    case 'flight': {
      const airlinesByCode = indexBy(snapshot.airlines, airline => airline.code);
      return <AirlineTile airline={summarizeLeg(snapshot.legs[0], airlinesByCode).mainAirline} />;
    }
    case 'hotel':
      return <RemotePhoto url={snapshot.hotels[0].photoUrls[0]} style={styles.thumbnail} />;
    case 'car':
      return (
        <View style={styles.thumbnail}>
          <CarDrawing carClass={snapshot.cars[0].carClass} width={size.row - spacing.xs} />
        </View>
      );
  }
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
