import type { Meta, StoryObj } from '@storybook/react';
import { useForm } from 'react-hook-form';

import { ApiError } from '@/api/errors';
import { NotificationPermissionBanner } from '@/features/notifications';
import { airborneStatus, connectingStatus, landedCodeshareStatus } from '@dev/fixtures/flightStatuses';
import { LOCATIONS } from '@dev/fixtures/locations';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { buildLiveFlight } from '../liveFlight';
import { buildSearchFormValues, type SearchFormValues } from '../search/searchForm';
import { FlightStatusScreenView, type FlightStatusScreenViewProps } from './FlightStatusScreen.view';

const [airborneFlight, connectingFlight, landedFlight] = [
  airborneStatus,
  connectingStatus,
  landedCodeshareStatus,
].map(status => buildLiveFlight({ flightKey: status.flightKeys[status.flightKeys.length - 1], status }));

function ScreenWithForm({
  values,
  ...props
}: Omit<FlightStatusScreenViewProps, 'form'> & { values?: Partial<SearchFormValues> }) {
  return (
    <FlightStatusScreenView
      {...props}
      form={useForm({ defaultValues: { ...buildSearchFormValues(), ...values } })}
    />
  );
}

const meta = {
  title: 'Flight status/Tab',
  component: ScreenWithForm,
  parameters: { tab: 'FlightStatus' },
  args: {
    ...LOADED_STATE,
    isSearching: false,
    searchError: null,
    trackedFlights: [],
    tripFlights: [],
    onSearch: noop,
    onClearSearch: noop,
    onOpenFlight: noop,
    onSignIn: noop,
  },
} satisfies Meta<typeof ScreenWithForm>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Tracked: Story = {
  args: { trackedFlights: [{ ...airborneFlight, label: "Mum's flight" }], tripFlights: [connectingFlight] },
};
export const Guest: Story = { args: { isSignedIn: false, trackedFlights: undefined } };
export const Empty: Story = {};
export const Searching: Story = { args: { values: { flightNumber: 'UA 8840' }, isSearching: true } };
export const Results: Story = { args: { values: { flightNumber: 'UA 8840' }, results: [landedFlight] } };
export const ByRoute: Story = {
  args: { values: { mode: 'route', airline: 'TP', origin: LOCATIONS.BOS, destination: LOCATIONS.LIS } },
};
export const NoResults: Story = { args: { values: { flightNumber: 'TP 9' }, results: [] } };
export const SearchFailed: Story = {
  args: { values: { flightNumber: 'TP 218' }, searchError: new ApiError('timeout') },
};
export const NotificationsOff: Story = {
  args: { ...Tracked.args, notificationBanner: <NotificationPermissionBanner /> },
};
export const Offline: Story = { args: { ...Tracked.args, isOffline: true } };
export const Loading: Story = { args: { trackedFlights: undefined } };
export const Failed: Story = { args: { trackedFlights: undefined, error: new ApiError('response', 500) } };
