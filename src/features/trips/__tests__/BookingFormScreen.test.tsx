import { fireEvent, screen } from '@testing-library/react-native';

import { failWithNetworkError, refuseWith, type Handlers } from '@dev/api/handlers';
import { openScreen, renderApp } from '@dev/testing/renderApp';

import { pressControl } from './pressControl';

const EDIT_ROUTE = 'put /bookings/{bookingId}';

async function openHotelEditor(handlers?: Handlers) {
  const app = await renderApp({ isSignedIn: true, handlers });
  await openScreen('HotelSegment', { tripId: 'rome', segmentId: 'hotel' });
  await pressControl('Edit booking');
  return app;
}

it('sends the local times of an edited booking unchanged', async () => {
  const { api } = await openHotelEditor();

  await pressControl('Save booking');

  expect(api.requests.find(request => request.route === EDIT_ROUTE)?.body).toMatchObject({
    segments: [{ id: 'hotel', checkInLocal: '2027-03-10T15:00', checkOutLocal: '2027-03-15T11:00' }],
  });
});

it('refuses an offline edit and keeps the input', async () => {
  await openHotelEditor({ [EDIT_ROUTE]: failWithNetworkError });
  fireEvent.changeText(screen.getByLabelText('Room'), 'Roof suite');

  await pressControl('Save booking');

  expect(screen.getByText(/can't reach Farewing/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Room')).toHaveDisplayValue('Roof suite');
});

it("shows the server's error at the field that it concerns", async () => {
  const fieldErrors = { 'segments.0.checkOutLocal': 'Check-out must be after check-in.' };
  await openHotelEditor({ [EDIT_ROUTE]: refuseWith(422, { message: '', fieldErrors }) });

  await pressControl('Save booking');

  expect(screen.getByText('Check-out must be after check-in.')).toBeOnTheScreen();
  expect(screen.getByText('Check the fields marked in red.')).toBeOnTheScreen();
});

it('asks before discarding input', async () => {
  await openHotelEditor();
  fireEvent.changeText(screen.getByLabelText('Room'), 'Roof suite');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('saves a hotel although the flight fields were left empty', async () => {
  const { api } = await renderApp({ isSignedIn: true });
  const hotel = {
    name: 'Casa Monti',
    startLocation: { code: 'ROM', label: 'Rome' },
    startDate: '2027-03-10',
    endDate: '2027-03-15',
  };
  await openScreen('BookingForm', { prefill: { kind: 'hotel', segments: [hotel] } });
  await pressControl('Flight', 'tab');
  await pressControl('Save booking');

  await pressControl('Hotel', 'tab');
  await pressControl('Save booking');

  const requests = api.requests.filter(request => request.route === 'post /bookings/manual');
  expect(requests).toMatchObject([{ body: { kind: 'hotel', segments: [{ name: 'Casa Monti' }] } }]);
});
