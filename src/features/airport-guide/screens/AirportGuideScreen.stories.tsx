import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { bostonGuide, bostonMap, buildPositionUpdate, buildSecurityWait } from '@dev/fixtures/airportGuides';
import { FIXTURE_NOW } from '@dev/fixtures/clock';
import { noop } from '@dev/stories/noop';

import { AirportGuideScreenView } from './AirportGuideScreen.view';

const data = { guide: bostonGuide, map: bostonMap, savedAt: FIXTURE_NOW - 5 * 60_000 };
const departure = { gate: 'C17', boardingAt: '2027-03-01T17:25:00-05:00' };

const meta = {
  title: 'Airport guide',
  component: AirportGuideScreenView,
  args: {
    iata: 'BOS',
    data,
    error: null,
    waits: [buildSecurityWait()],
    waitsError: null,
    flights: { departure },
    positionUpdate: null,
    isOffline: false,
    now: FIXTURE_NOW,
    onOpenSettings: noop,
    onRetry: noop,
    onBack: noop,
  },
} satisfies Meta<typeof AirportGuideScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const LivePosition: Story = { args: { positionUpdate: buildPositionUpdate(-72, 0) } };
export const PermissionDenied: Story = { args: { positionUpdate: { status: 'denied' } } };
export const ConnectionWithGateChange: Story = {
  args: {
    flights: { departure: { ...departure, gate: 'C20', previousGate: 'C17' }, arrival: { gate: 'C13' } },
  },
};
export const GateNotAnnounced: Story = { args: { flights: { departure: { gate: null } } } };
export const GateNotOnMap: Story = { args: { flights: { departure: { gate: 'E4' } } } };
export const Offline: Story = { args: { isOffline: true, waits: [buildSecurityWait({ ageMinutes: 200 })] } };
export const WithoutMap: Story = {
  args: {
    data: { ...data, map: null, guide: { ...bostonGuide, isSample: false } },
    waits: [
      buildSecurityWait(),
      buildSecurityWait({ checkpoint: 'North checkpoint', terminal: 'E', minutes: 34, ageMinutes: 0 }),
      buildSecurityWait({ checkpoint: 'South checkpoint', terminal: 'E', minutes: 6, ageMinutes: 130 }),
    ],
  },
};
export const WithoutAnyData: Story = {
  args: { data: { ...data, map: null, guide: { ...bostonGuide, venues: [] } }, waits: [] },
};
export const Loading: Story = { args: { data: undefined } };
export const Failed: Story = { args: { data: undefined, error: new ApiError('response', 500) } };
