import { screen } from '@testing-library/react-native';

import { refuseWith } from '@dev/api/handlers';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { LOCATIONS } from '@dev/fixtures/locations';
import { multiCityCriteria, nearbyCriteria } from '@dev/fixtures/multiCity';
import { pressAndSettle } from '@dev/testing/accountActions';
import { openScreen, renderApp } from '@dev/testing/renderApp';

import { getSearchKey } from '../criteria';
import { formatRoute } from '../flights/describeFlightSearch';
import { buildFlightCriteria, buildFlightForm, changeTripType } from '../flights/flightForm';
import { appendLeg, getEarliestLegDate, replaceLeg } from '../multi-city/legDrafts';
import { setFlightForm } from '../searchFormStore';

const { BOS, DUB, FRA, ROM } = LOCATIONS;
const { legs } = multiCityCriteria;
const multiCityForm = buildFlightForm(multiCityCriteria);

describe('rules', () => {
  it('starts a multi-city trip with the outbound flight and one from its destination', () => {
    expect(changeTripType(buildFlightForm(flightCriteria), 'multiCity').legs).toEqual([
      { origin: BOS, destination: ROM, date: '2027-03-09' },
      { origin: ROM, destination: null, date: null },
    ]);
  });

  it('keeps every flight across a switch to one way and back', () => {
    expect(changeTripType(changeTripType(multiCityForm, 'oneWay'), 'multiCity').legs).toEqual(legs);
  });

  it('keeps the return date across a switch to multi-city and back', () => {
    const form = changeTripType(changeTripType(buildFlightForm(flightCriteria), 'multiCity'), 'roundTrip');

    expect(form.dates).toEqual({ startDate: '2027-03-09', endDate: '2027-03-16' });
  });

  it('moves the next origin with a changed destination', () => {
    expect(replaceLeg(legs, 0, { ...legs[0], destination: DUB })[1].origin).toBe(DUB);
  });

  it('keeps a next origin that the user chose', () => {
    const openJawLegs = [legs[0], { ...legs[1], origin: FRA }];

    expect(replaceLeg(openJawLegs, 0, { ...legs[0], destination: DUB })[1].origin).toBe(FRA);
  });

  it('allows no date before an earlier flight, also across a flight without a date', () => {
    expect(getEarliestLegDate([legs[0], { ...legs[1], date: null }, legs[2]], 2, '2027-03-01')).toBe(
      '2027-03-09',
    );
  });

  it.each([multiCityCriteria, nearbyCriteria])('restores a recent $tripType search to the form', criteria => {
    expect(buildFlightCriteria(buildFlightForm(criteria))).toMatchObject(criteria);
  });

  it('caches a search with nearby airports apart from one without', () => {
    expect(getSearchKey(nearbyCriteria)).not.toBe(getSearchKey(flightCriteria));
  });

  it.each([
    ['Boston Rome Rome Boston', 'Boston to Rome'],
    ['Boston Lisbon Rome Boston', 'Boston to Lisbon, Rome'],
    ['Boston Lisbon Lisbon Rome Rome Oslo Oslo Riga', 'Boston to Lisbon, Rome and 2 more'],
    ['Portland Portland', 'Portland to Portland'],
  ])('names the route %s', (cities, expectedTitle) => {
    expect(formatRoute(cities.split(' '))).toBe(expectedTitle);
  });
});

describe('screens', () => {
  it('marks the missing field of a flight', async () => {
    setFlightForm({ ...multiCityForm, legs: appendLeg(legs) });
    await renderApp();

    await pressAndSettle('Search flights');

    expect(screen.getByRole('button', { name: 'Flight 4, Date · Choose a date.' })).toBeOnTheScreen();
  });

  it("shows the server's error at its flight", async () => {
    setFlightForm(multiCityForm);
    const refusal = refuseWith(422, { message: 'Too early.', fieldErrors: { 'legs.2.date': 'Too early.' } });
    await renderApp({ handlers: { 'post /searches': refusal } });

    await pressAndSettle('Search flights');

    expect(await screen.findByRole('button', { name: /^Flight 3, Date.*Too early/ })).toBeOnTheScreen();
  });

  it('offers no seventh flight', async () => {
    setFlightForm({ ...multiCityForm, legs: [...legs, ...legs] });
    await renderApp();

    expect(screen.queryByRole('button', { name: 'Add another flight' })).not.toBeOnTheScreen();
  });

  it('searches without a removed flight', async () => {
    setFlightForm(multiCityForm);
    const { api } = await renderApp();

    await pressAndSettle('Remove flight 2');
    await pressAndSettle('Search flights');

    expect(api.requests.find(({ route }) => route === 'post /searches')?.body).toMatchObject({
      legs: [
        { origin: 'BOS', destination: 'LIS' },
        { origin: 'ROM', destination: 'BOS' },
      ],
    });
  });

  it.each([
    ['multi-city', multiCityCriteria],
    ['nearby-airport', nearbyCriteria],
  ])('offers no forecast, fare calendar or alert on %s results', async (_, criteria) => {
    const { api } = await renderApp();

    await openScreen('Results', { criteria });
    await screen.findAllByTestId('result-row');

    expect(api.requests.map(({ route }) => route)).not.toContain('get /forecast');
    expect(screen.queryByRole('button', { name: /^Dates$|alert|watch/i })).not.toBeOnTheScreen();
  });
});
