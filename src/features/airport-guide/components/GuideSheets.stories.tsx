import type { Meta, StoryObj } from '@storybook/react';

import { ScreenBody } from '@/components/common';
import { Card } from '@/components/ui';
import { bostonGuide, bostonMap } from '@dev/fixtures/airportGuides';
import { noop } from '@dev/stories/noop';

import { listFixedStarts, planRoute } from '../routing/routeStarts';
import { AirportGuideRow } from './AirportGuideRow';
import { StartSheet } from './StartSheet';
import { StepsSheet } from './StepsSheet';
import { VenueSheet } from './VenueSheet';

export default { title: 'Airport guide parts' } satisfies Meta;

const [gate] = bostonMap.gates;
const starts = listFixedStarts(bostonMap);
const route = planRoute(
  bostonMap,
  starts.filter(start => start.kind === 'station'),
  gate,
  {},
)!;
const venue = bostonGuide.venues.find(({ name }) => name === 'Harbor Roasters')!;

export const Steps: StoryObj = {
  render: () => (
    <StepsSheet isOpen map={bostonMap} route={route} gate={gate} checkpointWaits={[12]} onClose={noop} />
  ),
};

export const StartWithPermissionDenied: StoryObj = {
  render: () => (
    <StartSheet
      isOpen
      starts={starts}
      gates={bostonMap.gates}
      selectedId={starts[0].id}
      positionStatus="denied"
      onSelect={noop}
      onOpenSettings={noop}
      onClose={noop}
    />
  ),
};

export const Venue: StoryObj = {
  render: () => (
    <VenueSheet
      isOpen
      row={{ venue, isOnRoute: true }}
      minuteOfWeek={645}
      floorName="1"
      onShowOnMap={noop}
      onClose={noop}
    />
  ),
};

export const VenueWithoutDetails: StoryObj = {
  render: () => (
    <VenueSheet
      isOpen
      row={{ venue: { ...venue, photoUrls: [], weeklyHours: null, airside: null } }}
      minuteOfWeek={645}
      onClose={noop}
    />
  ),
};

export const EntryRows: StoryObj = {
  render: () => (
    <ScreenBody>
      <Card>
        <AirportGuideRow
          airport={{ code: 'BOS', city: 'Boston' }}
          gate="C17"
          showsSecurityWait
          onPress={noop}
        />
        <AirportGuideRow airport={{ code: 'OSL', city: 'Oslo' }} showsSecurityWait onPress={noop} />
      </Card>
    </ScreenBody>
  ),
};
