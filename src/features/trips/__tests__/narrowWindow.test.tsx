import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openScreen, renderApp } from '@dev/testing/renderApp';

it("shortens a trip's subtitle in a window of 320 points", async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320, fontScale: 1 } });
  await renderApp({ isSignedIn: true });

  await openScreen('TripDetail', { tripId: 'rome' });

  expect(await screen.findByText('Mar 9 – 16 · saved 15:45')).toBeOnTheScreen();
});
