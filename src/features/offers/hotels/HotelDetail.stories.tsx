import type { Meta, StoryObj } from '@storybook/react';

import { PhotoViewer, ScreenBody, StackHeader } from '@/components/common';
import { hotelCriteria, memberHotelResults } from '@dev/fixtures/hotelResults';
import { noop } from '@dev/stories/noop';
import { OFFER_DETAIL_ARGS } from '@dev/stories/offerStories';

import { OfferDetailScreenView } from '../screens/OfferDetailScreen.view';
import type { HotelFilters } from './hotelFilters';
import { hotelResultKind } from './hotelResultKind';
import { buildHotelRows, type HotelRow } from './hotelRows';
import { HotelTerms } from './HotelTerms';

const [row] = buildHotelRows(memberHotelResults);

const meta = {
  title: 'Hotel detail',
  component: OfferDetailScreenView<HotelRow, HotelFilters>,
  args: {
    ...OFFER_DETAIL_ARGS,
    kind: hotelResultKind,
    criteria: hotelCriteria,
    itemId: row.id,
    results: memberHotelResults,
  },
} satisfies Meta<typeof OfferDetailScreenView<HotelRow, HotelFilters>>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Member: Story = {};
export const SparseListing: Story = { args: { itemId: 'residenza' } };
export const Loading: Story = { args: { results: undefined } };

export const Terms: Story = {
  render: () => (
    <>
      <StackHeader {...hotelResultKind.describeDetail(hotelCriteria)} onBack={noop} />
      <ScreenBody>
        <HotelTerms results={memberHotelResults} row={row} offer={row.offers[0]} onOfferChange={noop} />
      </ScreenBody>
    </>
  ),
};

export const Photos: Story = {
  render: () => <PhotoViewer title={row.hotel.name} urls={row.hotel.photoUrls} onClose={noop} />,
};
