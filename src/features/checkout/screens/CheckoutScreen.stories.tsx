import type { Meta, StoryObj } from '@storybook/react';
import { useForm } from 'react-hook-form';

import { ApiError } from '@/api/errors';
import type { SavedCard, TravellerSummary } from '@/api/schema';
import {
  buildPrice,
  buildQuote,
  CARDS,
  carQuote,
  foreignCurrencyQuote,
  handOffQuote,
  hotelQuote,
} from '@dev/fixtures/checkout';
import { TRAVELLERS } from '@dev/fixtures/travellers';
import { noop } from '@dev/stories/noop';

import { ContactCard } from '../components/ContactCard';
import { HandOffCard, HandOffReturnDialog } from '../components/HandOffParts';
import { PaymentCard } from '../components/PaymentCard';
import { TravellersCard } from '../components/TravellersCard';
import type { PriceConfirmation } from '../hooks/usePriceConfirmation';
import { assignTravellers } from '../travellerSlots';
import { CheckoutScreenView } from './CheckoutScreen.view';
import { CheckoutUnavailableView } from './CheckoutUnavailable.view';

interface CheckoutStoryProps extends Partial<PriceConfirmation> {
  travellers?: TravellerSummary[];
  cards?: SavedCard[];
  inputProblem?: string;
  isChoosingCard?: boolean;
  isOffline?: boolean;
  hasVisitedSite?: boolean;
}

const callbacks = { onOpenBooking: noop, onSearchAgain: noop, onRetry: noop, onSubmit: noop, onBack: noop };
const selectionCallbacks = { onChoose: noop, onAdd: noop, onEdit: noop };

function CheckoutStory({
  quote = buildQuote(),
  travellers = TRAVELLERS,
  cards = CARDS.slice(0, 2),
  isOffline = false,
  hasVisitedSite = false,
  ...props
}: CheckoutStoryProps) {
  const form = useForm({ defaultValues: { contact: { email: 'maya@example.com', phone: '' } } });
  const { providerName } = quote.snapshot;
  const confirmation = {
    quote,
    checkedAt: Date.now(),
    priceChange: null,
    isBusy: false,
    error: null,
    isUnanswered: false,
    start: noop,
    acceptChange: noop,
    dismissChange: noop,
    ...props,
  };
  const viewProps = { ...callbacks, confirmation, isOffline, inputProblem: props.inputProblem };
  if (quote.handOffUrl) {
    return (
      <CheckoutScreenView {...viewProps}>
        <HandOffCard providerName={providerName} />
        <HandOffReturnDialog
          isOpen={hasVisitedSite}
          providerName={providerName}
          onAddToTrip={noop}
          onClose={noop}
        />
      </CheckoutScreenView>
    );
  }
  const assignments = assignTravellers(quote.requirements, travellers, []);
  return (
    <CheckoutScreenView
      {...viewProps}
      contactCard={<ContactCard control={form.control} providerName={providerName} />}
    >
      <TravellersCard
        selection={{ ...selectionCallbacks, travellers, assignments }}
        passportValidThrough={quote.requirements.passportValidThrough}
      />
      <PaymentCard
        selection={{ ...selectionCallbacks, cards, card: cards[0] }}
        isInitiallyChoosing={props.isChoosingCard}
      />
    </CheckoutScreenView>
  );
}

const meta = { title: 'Checkout', component: CheckoutStory } satisfies Meta<typeof CheckoutStory>;
export default meta;

type Story = StoryObj<typeof meta>;

const higherQuote = buildQuote({ price: buildPrice(484) });
const { slots, passportValidThrough } = higherQuote.requirements;
const childSlot = { role: 'child', earliestBirthDate: '2015-03-10', latestBirthDate: null } as const;

export const Prefilled: Story = {};
export const FirstBooking: Story = {
  args: { travellers: [], cards: [], inputProblem: 'Add everyone who is travelling.' },
};
export const Family: Story = {
  args: {
    quote: buildQuote({ requirements: { slots: [slots[0], slots[0], childSlot], passportValidThrough } }),
  },
};
export const Hotel: Story = { args: { quote: hotelQuote } };
export const CarAlreadyBooked: Story = { args: { quote: { ...carQuote, existingBookingId: 'booking-1' } } };
export const ForeignCurrency: Story = { args: { quote: foreignCurrencyQuote } };
export const ChoosingCard: Story = { args: { isChoosingCard: true } };
export const PriceChanged: Story = {
  args: { quote: higherQuote, priceChange: { previousTotal: '461.00', quote: higherQuote } },
};
export const Paying: Story = { args: { isBusy: true } };
export const Unanswered: Story = {
  args: { error: new ApiError('offline'), isUnanswered: true, isOffline: true },
};
export const HandOff: Story = { args: { quote: handOffQuote } };
export const HandOffReturn: Story = { args: { quote: handOffQuote, hasVisitedSite: true } };
export const SoldOut: Story = {
  args: {
    error: new ApiError('response', 409, {
      code: 'offer_sold_out',
      message: 'Aerobook no longer sells this offer.',
    }),
  },
};
export const Loading: Story = { render: () => <CheckoutUnavailableView {...callbacks} error={null} /> };
export const Failed: Story = {
  render: () => <CheckoutUnavailableView {...callbacks} error={new ApiError('timeout')} />,
};
export const SignedOut: Story = {
  render: () => <CheckoutUnavailableView {...callbacks} error={null} onSignIn={noop} />,
};
