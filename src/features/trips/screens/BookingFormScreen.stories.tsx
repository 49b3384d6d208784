import type { Meta, StoryObj } from '@storybook/react';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { ApiError } from '@/api/errors';
import { applyServerErrors } from '@/components/form';
import { connectingFlight, outboundFlight, romeTrip } from '@dev/fixtures/trips';
import { noop } from '@dev/stories/noop';

import { buildEditPrefill, buildFormValues, type BookingPrefill } from '../form/bookingForm';
import { BookingFormScreenView } from './BookingFormScreen.view';

interface BookingFormStoryProps {
  prefill?: BookingPrefill;
  isEditing?: boolean;
  error?: ApiError;
}

function BookingFormStory({ prefill, isEditing = false, error }: BookingFormStoryProps) {
  const form = useForm({ defaultValues: buildFormValues(prefill) });
  useEffect(() => error && applyServerErrors(form, error), [form, error]);
  return (
    <BookingFormScreenView form={form} isEditing={isEditing} isSaving={false} onSave={noop} onBack={noop} />
  );
}

const meta = { title: 'Trips/Form', component: BookingFormStory } satisfies Meta<typeof BookingFormStory>;
export default meta;

type Story = StoryObj<typeof meta>;

const flights = buildEditPrefill(romeTrip.bookings[0], [outboundFlight, connectingFlight]);
const fieldErrors = { 'flight.0.endDate': 'This flight lands before it takes off. Check the arrival date.' };

export const Flight: Story = {};
export const Hotel: Story = { args: { prefill: { kind: 'hotel' } } };
export const Car: Story = { args: { prefill: { kind: 'car' } } };
export const Editing: Story = { args: { prefill: flights, isEditing: true } };
export const Refused: Story = {
  args: { prefill: flights, error: new ApiError('response', 422, { fieldErrors }) },
};
export const Offline: Story = { args: { prefill: flights, error: new ApiError('offline') } };
