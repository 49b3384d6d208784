import '@/i18n';

import type { TravellerSlot } from '@/api/schema';
import { buildPrice, buildQuote } from '@dev/fixtures/checkout';
import { TRAVELLERS } from '@dev/fixtures/travellers';

import { getHost } from '../host';
import { findPriceChange } from '../priceChange';
import { assignTravellers, chooseTraveller } from '../travellerSlots';

const [maya, jonah] = TRAVELLERS;
const adultSlot: TravellerSlot = { role: 'adult', earliestBirthDate: null, latestBirthDate: '2015-03-16' };
const childSlot: TravellerSlot = { role: 'child', earliestBirthDate: '2015-03-10', latestBirthDate: null };
const infantSlot: TravellerSlot = { role: 'infant', earliestBirthDate: '2025-03-17', latestBirthDate: null };

it("gives an infant who was saved first the infant's slot", () => {
  const infant = { ...jonah, id: 'infant', birthDate: '2026-06-01' };
  const child = { ...jonah, id: 'child', birthDate: '2020-06-01' };
  const requirements = { slots: [adultSlot, childSlot, infantSlot], passportValidThrough: null };

  const assignments = assignTravellers(requirements, [infant, child, maya], []);

  expect(assignments.map(({ traveller }) => traveller?.id)).toEqual([maya.id, 'child', 'infant']);
});

it('swaps two travellers when one is chosen for the slot of the other', () => {
  const assignments = assignTravellers(
    { slots: [adultSlot, adultSlot], passportValidThrough: null },
    TRAVELLERS,
    [],
  );

  expect(chooseTraveller(assignments, 0, jonah.id)).toEqual([jonah.id, maya.id]);
});

it.each([
  ['2031-05-20', undefined],
  ['2031-05-21', "Maya's passport must be valid until May 21, 2031, when the last flight lands."],
])(
  'checks a passport that expires on 2031-05-20 against a landing on %s',
  (passportValidThrough, expected) => {
    expect(assignTravellers({ slots: [adultSlot], passportValidThrough }, [maya], [])[0].problem).toBe(
      expected,
    );
  },
);

it.each([
  [461, 461, undefined],
  [461, 484, '461.00'],
  [461, 450, '461.00'],
  [484, 484, '461.00'],
  [450, 461, '450.00'],
])(
  'listed at 461, displayed at %d and quoted at %d, confirms a change from %s',
  (displayed, quoted, expected) => {
    const change = findPriceChange(
      buildQuote({ price: buildPrice(displayed) }),
      buildQuote({ price: buildPrice(quoted) }),
    );

    expect(change?.previousTotal).toBe(expected);
  },
);

it('confirms a higher card amount when the total is the same', () => {
  const displayedQuote = buildQuote({ price: buildPrice(461, { propertyFee: 40 }) });

  expect(findPriceChange(displayedQuote, buildQuote())).not.toBeNull();
});

it.each(['https://pay.example/?email=maya@bank.example', 'https://bank.example@pay.example/'])(
  'shows the real host of %s',
  url => {
    expect(getHost(url)).toBe('pay.example');
  },
);
