import type { Meta, StoryObj } from '@storybook/react';

import { ScreenBody, StackHeader } from '@/components/common';
import { Card } from '@/components/ui';
import { carSnapshot, hotelSnapshot } from '@dev/fixtures/offerSnapshots';
import { noop } from '@dev/stories/noop';

import { OfferSummary } from './OfferSummary';

export default { title: 'Offer summary' } satisfies Meta;

export const HotelAndCar: StoryObj = {
  render: () => (
    <>
      <StackHeader title="Offer summaries" onBack={noop} />
      <ScreenBody>
        {[hotelSnapshot, carSnapshot].map(snapshot => (
          <Card key={snapshot.offer.id}>
            <OfferSummary snapshot={snapshot} />
          </Card>
        ))}
      </ScreenBody>
    </>
  ),
};
