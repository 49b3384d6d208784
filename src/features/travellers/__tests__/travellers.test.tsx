import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { failWithNetworkError, refuseWith, type Handlers } from '@dev/api/handlers';
import { fillField, pressAndSettle } from '@dev/testing/accountActions';
import { pickDateTime } from '@dev/testing/pickDateTime';
import { openScreen, renderApp } from '@dev/testing/renderApp';

async function renderTravellers(handlers?: Handlers) {
  const app = await renderApp({ handlers, isSignedIn: true });
  await openScreen('Travellers');
  return app;
}

async function renderEditedForm(handlers?: Handlers) {
  await renderTravellers(handlers);
  await pressAndSettle(/^Jonah Okafor/);
  await fillField('Last name', 'Adeyemi');
}

it('sends a new traveller without a passport', async () => {
  const { api } = await renderTravellers();
  await pressAndSettle('Add traveller');

  await fillField('First and middle names', 'Awa');
  await fillField('Last name', 'Koné');
  await pickDateTime('Date of birth', '1994-02-28');
  await pressAndSettle(/^Nationality/);
  await fillField('Search', "cote d'iv");
  await pressAndSettle('Côte d’Ivoire', 'radio');
  await pressAndSettle('Save traveller');

  expect(api.requests.find(({ route }) => route === 'post /travellers')?.body).toEqual({
    firstName: 'Awa',
    lastName: 'Koné',
    birthDate: '1994-02-28',
    nationality: 'CI',
    passportNo: null,
    passportExpiry: null,
  });
});

it('finds a nationality by another name of the country', async () => {
  await renderTravellers();
  await pressAndSettle('Add traveller');
  await pressAndSettle(/^Nationality/);

  await fillField('Search', 'usa');

  expect(screen.getByRole('radio')).toHaveAccessibleName('United States');
});

it('lists a saved change', async () => {
  await renderEditedForm();

  await pressAndSettle('Save traveller');

  expect(screen.getByText('Jonah Adeyemi')).toBeOnTheScreen();
});

it("shows the server's field error", async () => {
  const fieldErrors = { passportExpiry: "Add the passport's expiry date." };
  await renderEditedForm({
    'put /travellers/{travellerId}': refuseWith(422, { message: 'Invalid', fieldErrors }),
  });

  await pressAndSettle('Save traveller');

  expect(screen.getByText("Add the passport's expiry date.")).toBeOnTheScreen();
});

it('keeps the input when saving fails offline', async () => {
  await renderEditedForm({ 'put /travellers/{travellerId}': failWithNetworkError });

  await pressAndSettle('Save traveller');

  expect(screen.getByText(/^We can't reach Farewing/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Adeyemi');
});

it('keeps the input when the user declines to discard it', async () => {
  await renderEditedForm();

  await pressAndSettle('Back');
  await pressAndSettle('Keep editing');

  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Adeyemi');
});

it('returns to the unchanged list when the user discards the input', async () => {
  await renderEditedForm();

  await pressAndSettle('Back');
  await pressAndSettle('Discard');

  expect(screen.getByText('Jonah Okafor')).toBeOnTheScreen();
});

it('removes a traveller after confirmation', async () => {
  await renderEditedForm();

  await pressAndSettle('Remove traveller');
  await pressAndSettle('Remove');

  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Jonah Okafor')).toBeNull();
});

it('offers sign-in instead of the list when there is no session', async () => {
  await renderApp();

  await openScreen('Travellers');

  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
});

it('says why a pull to refresh failed', async () => {
  const { api } = await renderTravellers();
  await screen.findByText('Jonah Okafor');
  api.handlers['get /travellers'] = refuseWith(400, { message: 'Briefly unavailable.' });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Briefly unavailable.')).toBeOnTheScreen();
});
