import { neverRespond, refuseWith, type Handlers } from '@dev/api/handlers';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function switchOffPriceAlerts(handlers?: Handlers) {
  const { api } = await renderApp({ isSignedIn: true, handlers });
  await openScreen('NotificationSettings');
  fireEvent(await screen.findByRole('switch', { name: 'Price alerts' }), 'valueChange', false);
  await advanceTime(500);
  return api;
}

it('saves a category that is switched off', async () => {
  const api = await switchOffPriceAlerts();

  expect(api.requests).toContainEqual(
    expect.objectContaining({ path: { category: 'priceAlerts' }, body: { isEnabled: false } }),
  );
  expect(screen.getByRole('switch', { name: 'Price alerts' })).not.toBeChecked();
});

it('moves the switch before the server answers', async () => {
  await switchOffPriceAlerts({ 'put /notification-settings/{category}': neverRespond });

  expect(screen.getByRole('switch', { name: 'Price alerts' })).not.toBeChecked();
});

it('restores the switch and explains when saving fails', async () => {
  await switchOffPriceAlerts({
    'put /notification-settings/{category}': refuseWith(503, { message: 'Please try again.' }),
  });

  expect(screen.getByRole('switch', { name: 'Price alerts' })).toBeChecked();
  expect(screen.getByText('Please try again.')).toBeOnTheScreen();
});
