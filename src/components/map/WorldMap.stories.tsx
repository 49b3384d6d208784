import type { Meta, StoryObj } from '@storybook/react';
import { StyleSheet } from 'react-native';

import { ScreenBody, TabHeader } from '@/components/common';
import { Row } from '@/components/ui';
import { radius } from '@/theme';

import { DestinationImage } from './DestinationImage';
import { listGreatCirclePoints } from './geometry';
import { WorldMap } from './WorldMap';

const sanFrancisco = { city: 'San Francisco', lat: 37.62, lon: -122.37 };
const hongKong = { city: 'Hong Kong', lat: 22.31, lon: 113.91 };
const lisbon = { city: 'Lisbon', lat: 38.77, lon: -9.13 };
const newYork = { city: 'New York', lat: 40.64, lon: -73.78 };
const denver = { city: 'Denver', lat: 39.86, lon: -104.67 };
const route = listGreatCirclePoints(sanFrancisco, hongKong);

export default { title: 'Components/Map' } satisfies Meta;

export const FlightAcrossThePacific: StoryObj = {
  render: () => (
    <>
      <TabHeader title="Map" />
      <WorldMap
        label="San Francisco to Hong Kong"
        focus={route}
        markers={[
          { id: 'SFO', label: 'SFO', position: sanFrancisco, tone: 'neutral' },
          { id: 'HKG', label: 'HKG', position: hongKong },
        ]}
        lines={[
          { id: 'flown', from: sanFrancisco, to: route[22] },
          { id: 'remaining', from: route[22], to: hongKong, isDashed: true },
        ]}
        plane={{ position: route[22], headingDegrees: 265 }}
        style={styles.map}
      />
      <ScreenBody>
        <DestinationImage location={lisbon} style={styles.cover} />
        <DestinationImage location={newYork} style={styles.cover} />
        <Row gap="sm">
          {[lisbon, newYork, denver, hongKong].map(location => (
            <DestinationImage key={location.city} location={location} style={styles.thumbnail} />
          ))}
        </Row>
      </ScreenBody>
    </>
  ),
};

const styles = StyleSheet.create({
  map: { height: 260 },
  cover: { height: 160, borderRadius: radius.card },
  thumbnail: { width: 64, height: 64, borderRadius: radius.inset },
});
