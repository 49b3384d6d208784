import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import type { Poll } from '@/api/schema';
import { buildSearchCriteria } from '@/features/checkout';
import { buildSearchRequest } from '@/features/search';
import { navigationRef } from '@/navigation/routes';
import { refuseWith } from '@dev/api/handlers';
import type { InMemoryApi } from '@dev/api/inMemoryApi';
import { createPollHandlers } from '@dev/api/pollHandlers';
import { carSnapshot, flightSnapshot, hotelSnapshot } from '@dev/fixtures/offerSnapshots';
import { applyVote, buildPoll, flightPoll, meetUpPoll } from '@dev/fixtures/polls';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import { describeResult } from '../describePoll';

const flightCriteria = buildSearchCriteria(flightSnapshot);
const closedPoll = buildPoll({ ...flightPoll, isClosed: true });

async function openPoll(poll: Poll, isSignedIn = true) {
  const app = await renderApp({ isSignedIn, handlers: createPollHandlers([poll]) });
  await act(async () => app.services.links.receiveUrl(poll.url));
  await screen.findByText(poll.title);
  return app;
}

async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function getOption(index: number) {
  return within(screen.getAllByTestId('poll-option')[index]);
}

function findRequestBody(api: InMemoryApi, route: string) {
  return api.requests.find(request => request.route === route)?.body;
}

describe('creating', () => {
  it('shares a poll of the selected results', async () => {
    const { api, services } = await renderApp({ isSignedIn: true });
    await openScreen('Results', { criteria: flightCriteria });

    await pressControl('button', 'Share');
    await pressControl('checkbox', /Aer Lingus/);
    await pressControl('checkbox', /Delta/);
    await pressControl('button', 'Create poll and share');

    await screen.findByText('Invite friends');
    expect(findRequestBody(api, 'post /polls')).toEqual({
      title: 'Which flight to Rome?',
      offerIds: ['aerLingus.volaro', 'delta.aerobook'],
    });
    expect(services.share.sharedLinks).toMatchObject([{ url: 'https://api.farewing.test/p/created' }]);
  });

  describe('from later flights', () => {
    const laterFlights = { departsAfter: '2027-03-09T18:00:00-05:00' };

    it('lists no earlier flight', async () => {
      await renderApp({ isSignedIn: true });
      await openScreen('Results', { criteria: flightCriteria, laterFlights });

      await pressControl('button', 'Share');

      expect(await screen.findByRole('checkbox', { name: /Delta/ })).toBeOnTheScreen();
      expect(screen.queryByRole('checkbox', { name: /Aer Lingus/ })).not.toBeOnTheScreen();
    });

    it('lists no earlier flight beside an opened offer', async () => {
      await renderApp({ isSignedIn: true });
      await openScreen('Results', { criteria: flightCriteria, laterFlights });

      await pressControl('button', /TAP Air Portugal/);
      await pressControl('button', 'Share');

      expect(await screen.findByRole('checkbox', { name: /Delta/ })).toBeOnTheScreen();
      expect(screen.queryByRole('checkbox', { name: /Aer Lingus/ })).not.toBeOnTheScreen();
    });
  });

  it('adds the provider that is selected on Offer Detail to an existing poll', async () => {
    const { api } = await renderApp({ isSignedIn: true, handlers: createPollHandlers([flightPoll]) });
    await openScreen('OfferDetail', { criteria: flightCriteria, itemId: flightSnapshot.offer.itemId });

    await pressControl('radio', /Farefinch/);
    await pressControl('button', 'Share');
    await pressControl('button', /^Add to, /);
    await pressControl('radio', /Which flight to Rome/);
    await pressControl('button', 'Add to poll');

    await screen.findByText('Invite friends');
    expect(findRequestBody(api, 'post /polls/{token}/options')).toEqual({ offerIds: ['tap.farefinch'] });
  });

  it('keeps the selection when the offers have expired', async () => {
    const handlers = { 'post /polls': refuseWith(404, { code: 'offer_expired', message: 'Expired' }) };
    await renderApp({ isSignedIn: true, handlers });
    await openScreen('CreatePoll', { source: { criteria: flightCriteria, offer: flightSnapshot.offer } });

    await pressControl('button', 'Create poll and share');

    expect(await screen.findByText(/These prices were out of date/)).toBeOnTheScreen();
    expect(await screen.findByRole('checkbox', { name: /TAP/ })).toBeChecked();
  });

  async function leaveWhileCreating() {
    const { api, services } = await renderApp({ isSignedIn: true });
    api.handlers['post /polls'] = () => new Promise(resolve => setTimeout(() => resolve(flightPoll), 3000));
    await openScreen('CreatePoll', { source: { meetUp: { origins: ['BOS', 'LON'], month: '2027-04' } } });
    await screen.findAllByRole('checkbox', { checked: true });

    await pressControl('button', 'Create poll and share');
    await pressControl('button', 'Back');
    await advanceTime(3000);
    return { api, services };
  }

  it('opens no share sheet when the user goes back before the poll exists', async () => {
    const { services } = await leaveWhileCreating();

    expect(services.share.sharedLinks).toEqual([]);
  });

  it('stays on the previous screen when the user goes back before the poll exists', async () => {
    const { api } = await leaveWhileCreating();

    expect(findRequestBody(api, 'post /polls')).toBeDefined();
    expect(navigationRef.getCurrentRoute()?.name).toBe('Search');
  });

  it('preselects the best three meet-up destinations', async () => {
    await renderApp({ isSignedIn: true });

    await openScreen('CreatePoll', { source: { meetUp: { origins: ['BOS', 'LON'], month: '2027-04' } } });

    expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });
});

describe('voting', () => {
  it('moves the vote to another option', async () => {
    await openPoll(applyVote(flightPoll, flightPoll.options[0].id));

    await userEvent.press(getOption(2).getByRole('button', { name: 'Vote' }));

    expect(await getOption(2).findByText('1 vote')).toBeOnTheScreen();
    expect(getOption(0).getByText('2 votes')).toBeOnTheScreen();
  });

  it('withdraws the vote when it is pressed again', async () => {
    await openPoll(applyVote(flightPoll, flightPoll.options[2].id));

    await pressControl('button', 'Your vote');

    expect(await getOption(2).findByText('No votes')).toBeOnTheScreen();
  });

  it('casts no vote when a guest leaves the sign-in screen', async () => {
    const { api } = await openPoll(flightPoll, false);

    await userEvent.press(getOption(0).getByRole('button', { name: 'Vote' }));
    expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
    await act(async () => navigationRef.goBack());

    expect(findRequestBody(api, 'put /polls/{token}/vote')).toBeUndefined();
  });

  it('shows the result when the server announces that the poll has closed', async () => {
    const { api, sockets } = await openPoll(flightPoll);

    api.handlers['get /polls/{token}'] = () => closedPoll;
    await act(async () => sockets.publishEvent('poll', flightPoll.token, { type: 'pollChanged' }));

    expect(await screen.findByText('The winner has 2 of 3 votes.')).toBeOnTheScreen();
  });

  it.each([
    [{ winnerCount: 0 }, 'This poll closed without votes.'],
    [{ winnerCount: 2 }, "It's a tie between 2 options."],
    [{ options: [] }, 'The winner is a member deal.'],
  ])('describes the result of a poll with %j', (fields, expectedText) => {
    expect(describeResult({ ...closedPoll, ...fields })).toBe(expectedText);
  });
});

describe('booking', () => {
  it('opens checkout with a new quote for the winner', async () => {
    await openPoll(closedPoll);

    await pressControl('button', 'Book the winner');

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'Checkout',
        params: { source: { quoteId: 'quote-1' } },
      }),
    );
  });

  it('searches the same item again when its offer is sold out', async () => {
    const { api } = await openPoll(closedPoll);
    api.handlers['post /polls/{token}/options/{optionId}/quote'] = refuseWith(409, {
      code: 'offer_sold_out',
      message: 'Sold out',
    });

    await pressControl('button', 'Book the winner');

    await screen.findByText('Book with');
    expect(navigationRef.getRootState()?.routes.slice(-2)).toMatchObject([
      { name: 'Results' },
      { name: 'OfferDetail', params: { itemId: 'ita' } },
    ]);
  });

  it('opens the flights of one traveller from the winning destination', async () => {
    await openPoll(applyVote({ ...meetUpPoll, isClosed: true }, meetUpPoll.options[0].id));

    await userEvent.press(getOption(0).getByRole('button', { name: /From Boston/ }));

    expect(navigationRef.getCurrentRoute()?.name).toBe('Results');
  });

  it.each([
    [flightSnapshot, { kind: 'flight', cabin: 'economy', passengers: 1 }],
    [hotelSnapshot, { kind: 'hotel', destination: 'G3169070', startDate: '2027-03-10' }],
    [carSnapshot, { kind: 'car', startDate: '2027-03-10', startTime: '10:00' }],
  ])('repeats the search of snapshot %#', (snapshot, expectedRequest) => {
    expect(buildSearchRequest(buildSearchCriteria(snapshot))).toMatchObject(expectedRequest);
  });
});

it('removes a deleted poll from the list on Profile', async () => {
  await renderApp({ isSignedIn: true, handlers: createPollHandlers([flightPoll]) });
  await pressControl('tab', 'Profile');
  await pressControl('button', 'Group polls');
  await pressControl('button', /Which flight to Rome/);

  await pressControl('button', 'Delete poll');
  await screen.findByText('Delete this poll?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete poll' }).at(-1)!);

  expect(await screen.findByText('Decide together')).toBeOnTheScreen();
});
