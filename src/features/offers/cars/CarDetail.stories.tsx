import type { Meta, StoryObj } from '@storybook/react';

import { ScreenBody, StackHeader } from '@/components/common';
import { Card, Row } from '@/components/ui';
import { carCriteria, memberCarResults } from '@dev/fixtures/carResults';
import { noop } from '@dev/stories/noop';
import { OFFER_DETAIL_ARGS } from '@dev/stories/offerStories';

import { OfferDetailScreenView } from '../screens/OfferDetailScreen.view';
import { CAR_CLASSES } from './CarClassFilter';
import { CarDrawing } from './CarDrawing';
import type { CarFilters } from './carFilters';
import { carResultKind } from './carResultKind';
import { buildCarRows, type CarRow } from './carRows';
import { CarTerms } from './CarTerms';

const [row] = buildCarRows(memberCarResults);

const meta = {
  title: 'Car detail',
  component: OfferDetailScreenView<CarRow, CarFilters>,
  args: {
    ...OFFER_DETAIL_ARGS,
    kind: carResultKind,
    criteria: carCriteria,
    itemId: row.id,
    results: memberCarResults,
  },
} satisfies Meta<typeof OfferDetailScreenView<CarRow, CarFilters>>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Member: Story = {};
export const SparseListing: Story = { args: { itemId: 'transit' } };
export const Loading: Story = { args: { results: undefined } };

export const Terms: Story = {
  render: () => (
    <>
      <StackHeader {...carResultKind.describeDetail(carCriteria)} onBack={noop} />
      <ScreenBody>
        <CarTerms results={memberCarResults} row={row} offer={row.offers[0]} onOfferChange={noop} />
      </ScreenBody>
    </>
  ),
};

export const Drawings: Story = {
  render: () => (
    <>
      <StackHeader title="Car classes" onBack={noop} />
      <ScreenBody>
        <Card>
          <Row justify="center" wrap>
            {CAR_CLASSES.map(carClass => (
              <CarDrawing key={carClass} carClass={carClass} width={210} />
            ))}
          </Row>
        </Card>
      </ScreenBody>
    </>
  ),
};
