import type { Meta, StoryObj } from '@storybook/react';

import { ScreenBody, StackHeader } from '@/components/common';
import { Card } from '@/components/ui';
import { carSnapshot, flightSnapshot, hotelSnapshot } from '@dev/fixtures/offerSnapshots';
import { noop } from '@dev/stories/noop';

import { OfferSummary } from './OfferSummary';

export default { title: 'Offer summary' } satisfies Meta;

export const EveryKind: StoryObj = {
  render: () => (
    <>
      <StackHeader title="Offer summaries" onBack={noop} />
      <ScreenBody>
        {[flightSnapshot, hotelSnapshot, carSnapshot].map(snapshot => (
          <Card key={snapshot.offer.id}>
            <OfferSummary snapshot={snapshot} />
          </Card>
        ))}
      </ScreenBody>
    </>
  ),
};
