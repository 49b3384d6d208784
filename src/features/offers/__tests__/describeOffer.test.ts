import { carSnapshot, flightSnapshot, hotelSnapshot } from '@dev/fixtures/offerSnapshots';

import { describeOffer } from '../describeOffer';

it('describes a flight offer', () => {
  expect(describeOffer(flightSnapshot)).toEqual({
    title: 'Boston to Rome',
    subtitle: 'Mar 9 – 16 · 1 adult',
    details: 'TAP Air Portugal · 18:05 · 11h 25m · 1 stop',
  });
});

it('describes a hotel offer', () => {
  expect(describeOffer(hotelSnapshot)).toEqual({
    title: 'Casa Belmora',
    subtitle: 'Mar 10 – 16 · 2 guests · 1 room',
    details: 'Standard Double · free cancellation',
  });
});

it('describes a car offer', () => {
  expect(describeOffer(carSnapshot)).toEqual({
    title: 'Volkswagen Golf or similar',
    subtitle: 'Mar 10, 10:00 – Mar 16, 10:00',
    details: 'Roadwise · Automatic · free cancellation',
  });
});
