import { filterOptions } from '../optionSearch';

const OPTIONS = [
  { value: 'BR', label: 'Brazil' },
  { value: 'UA', label: 'Ukraine' },
  { value: 'GB', label: 'United Kingdom', aliases: ['UK', 'England'] },
];

it.each([
  ['U.K.', ['GB', 'UA']],
  ['engl', ['GB']],
  ['Brazilian', ['BR']],
  ['atlantis', []],
])('searching for %j finds %j', (text, expectedValues) => {
  expect(filterOptions(OPTIONS, text, '').map(({ value }) => value)).toEqual(expectedValues);
});

it('lists the selected option first while there is no query', () => {
  expect(filterOptions(OPTIONS, '', 'GB').map(({ value }) => value)).toEqual(['GB', 'BR', 'UA']);
});
