import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { failWithNetworkError } from '@dev/api/handlers';
import { createMailHandlers } from '@dev/api/mailHandlers';
import { CONFIRMATION, FORWARDING, GMAIL, TICKETS, unrecognizedMail } from '@dev/fixtures/mail';
import { fillField, pressAndSettle } from '@dev/testing/accountActions';
import { advanceTime, openScreen, renderApp, TEST_SESSION_TOKEN } from '@dev/testing/renderApp';

const openUrl = jest.spyOn(Linking, 'openURL');

function renderWithMail(...state: Parameters<typeof createMailHandlers>) {
  return renderApp({ isSignedIn: true, handlers: createMailHandlers(...state) });
}

beforeEach(() => {
  openUrl.mockReset().mockResolvedValue(undefined);
});

describe('forwarding', () => {
  it('copies the address from the Add booking menu', async () => {
    const { services } = await renderWithMail();
    await pressAndSettle('Trips', 'tab');
    await pressAndSettle('Add booking');

    await pressAndSettle('Copy address');

    expect(services.clipboard.copiedTexts).toEqual(['k7wq4mzt92hd@in.farewing.test']);
  });

  it('lists a sender once its code is entered', async () => {
    await renderWithMail();
    await openScreen('Forwarding');
    await pressAndSettle('Add an address');
    await fillField('E-mail address', 'second@example.org');
    await pressAndSettle('E-mail me a code');

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

    expect(await screen.findByRole('button', { name: 'Remove second@example.org' })).toBeOnTheScreen();
  });

  it('says why a sender could not be removed', async () => {
    const { api } = await renderWithMail();
    api.handlers['delete /sender-addresses/{senderId}'] = failWithNetworkError;
    await openScreen('Forwarding');
    await pressAndSettle('Remove maya@work.example.org');

    await pressAndSettle('Remove');

    expect(screen.getByText(/can't reach Farewing/)).toBeOnTheScreen();
  });

  it('shows the new address after a replacement', async () => {
    await renderWithMail();
    await openScreen('Forwarding');
    await pressAndSettle('Get a new private address');

    await pressAndSettle('Replace');

    expect(await screen.findByText('p3xv8nrc65bj\u200B@in.farewing.test')).toBeOnTheScreen();
  });

  it("shows Gmail's confirmation code when it arrives", async () => {
    const { api, sockets } = await renderWithMail();
    await openScreen('Forwarding');
    await advanceTime(1_000);
    Object.assign(
      api.handlers,
      createMailHandlers({ forwarding: { ...FORWARDING, confirmation: CONFIRMATION } }),
    );

    act(() => sockets.publishEvent('user', TEST_SESSION_TOKEN, { type: 'mailChanged' }));

    expect(await screen.findByText('482913377')).toBeOnTheScreen();
  });
});

describe('unrecognized mail', () => {
  it('prefills manual entry with what was found', async () => {
    await renderWithMail({ mails: [unrecognizedMail] });
    await pressAndSettle('Trips', 'tab');
    await pressAndSettle('Review');
    await pressAndSettle(/^Your flight to Reykjavik/);

    await pressAndSettle('Enter booking');

    expect(screen.getByLabelText('Flight number')).toHaveDisplayValue('FI 632');
    expect(screen.getByRole('button', { name: 'From, Boston (BOS)' })).toBeOnTheScreen();
  });

  it('leaves the list once it is deleted', async () => {
    await renderWithMail({ mails: [unrecognizedMail] });
    await openScreen('MailList');
    await pressAndSettle(/^Your flight to Reykjavik/);
    await pressAndSettle('Delete e-mail');

    await pressAndSettle('Delete');

    expect(await screen.findByText('No e-mails to show')).toBeOnTheScreen();
  });
});

describe('Gmail', () => {
  it('is not offered when the server has not configured it', async () => {
    await renderWithMail({ isGmailAvailable: false });

    await pressAndSettle('Profile', 'tab');

    expect(screen.getByText('2 verified')).toBeOnTheScreen();
    expect(screen.queryByText('Gmail')).toBeNull();
  });

  it('opens the consent page in the system browser', async () => {
    await renderWithMail();
    await openScreen('Gmail');

    await pressAndSettle('Connect Gmail');

    expect(openUrl).toHaveBeenCalledWith('https://accounts.example.com/consent');
  });

  it('redeems the code of the returning link once', async () => {
    const { api, services } = await renderWithMail();

    act(() => services.links.receiveUrl('farewing://gmail?code=4%2Fabc&state=xyz'));

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
    expect(api.requests.filter(({ route }) => route === 'put /gmail/connection')).toMatchObject([
      { body: { code: '4/abc', state: 'xyz' } },
    ]);
  });

  it('says so when the user refused access', async () => {
    const { services } = await renderWithMail();

    act(() => services.links.receiveUrl('farewing://gmail?error=denied'));

    expect(await screen.findByText(/access wasn't allowed/)).toBeOnTheScreen();
  });

  it('asks in Trips to reconnect after Google ended the grant', async () => {
    await renderWithMail({ gmail: { ...GMAIL, state: 'needsReconnect' } });

    await pressAndSettle('Trips', 'tab');

    expect(screen.getByText('Gmail import has stopped')).toBeOnTheScreen();
  });
});

it('opens a ticket from its booking', async () => {
  await renderWithMail({ attachments: TICKETS });
  await openScreen('HotelSegment', { tripId: 'rome', segmentId: 'hotel' });

  await pressAndSettle('E-ticket.pdf · PDF · 85 KB');

  expect(openUrl).toHaveBeenCalledWith('https://api.farewing.test/attachment-files/ticket');
});
