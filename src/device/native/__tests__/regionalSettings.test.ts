import { readRegionalSettings } from '../regionalSettings';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pt-PT' }, { languageTag: 'en-US' }],
  uses24HourClock: () => true,
}));

it('returns the preferred locale and the clock setting', () => {
  expect(readRegionalSettings()).toEqual({ locale: 'pt-PT', uses24HourClock: true });
});
