import type { Meta, StoryObj } from '@storybook/react';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { ApiError } from '@/api/errors';
import { applyServerErrors } from '@/components/form';
import { noop } from '@dev/stories/noop';

import { EMPTY_CARD_FORM, type CardFormValues } from '../cards/cardEntry';
import { CardFormScreenView } from './CardFormScreen.view';

function FormStory({ values = EMPTY_CARD_FORM, error }: { values?: CardFormValues; error?: ApiError }) {
  const form = useForm({ defaultValues: values });
  useEffect(() => error && applyServerErrors(form, error), [form, error]);
  return <CardFormScreenView form={form} onSave={noop} onBack={noop} />;
}

const meta = { title: 'Card form', component: FormStory } satisfies Meta<typeof FormStory>;
export default meta;

type Story = StoryObj<typeof meta>;

const values = {
  number: '5555 5555 5555 4444',
  expiry: '11/30',
  securityCode: '123',
  holderName: 'Maya Okafor',
};

export const Empty: Story = {};
export const Filled: Story = { args: { values } };
export const Invalid: Story = {
  args: {
    values: { ...values, number: '4242 4242 4242 4241', expiry: '01/24' },
    error: new ApiError('response', 422, {
      fieldErrors: { number: 'Check the card number.', expiry: 'Enter a future date as MM/YY.' },
    }),
  },
};
export const Offline: Story = { args: { values, error: new ApiError('offline') } };
