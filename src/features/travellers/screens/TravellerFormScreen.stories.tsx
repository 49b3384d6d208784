import type { Meta, StoryObj } from '@storybook/react';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { ApiError } from '@/api/errors';
import type { TravellerDetail } from '@/api/schema';
import { applyServerErrors, DiscardDialog } from '@/components/form';
import { TRAVELLERS } from '@dev/fixtures/travellers';
import { noop } from '@dev/stories/noop';

import { buildFormValues } from '../travellerForm';
import { TravellerFormScreenView, TravellerLoadingView } from './TravellerFormScreen.view';

interface FormStoryProps {
  traveller?: TravellerDetail;
  error?: ApiError;
  isDiscarding?: boolean;
}

function FormStory({ traveller, error, isDiscarding = false }: FormStoryProps) {
  const form = useForm({ defaultValues: buildFormValues(traveller) });
  useEffect(() => error && applyServerErrors(form, error), [form, error]);
  return (
    <>
      <TravellerFormScreenView
        form={form}
        traveller={traveller}
        onSave={noop}
        onDelete={noop}
        onBack={noop}
      />
      <DiscardDialog isOpen={isDiscarding} onDiscard={noop} onClose={noop} />
    </>
  );
}

const meta = { title: 'Traveller Form', component: FormStory } satisfies Meta<typeof FormStory>;
export default meta;

type Story = StoryObj<typeof meta>;

export const New: Story = {};

export const Edit: Story = { args: { traveller: TRAVELLERS[0] } };

export const Invalid: Story = {
  args: {
    traveller: { ...TRAVELLERS[0], passportNo: '4417' },
    error: new ApiError('response', 422, {
      fieldErrors: { passportNo: 'A passport number has 6 to 20 letters and digits.' },
    }),
  },
};

export const Offline: Story = { args: { traveller: TRAVELLERS[1], error: new ApiError('offline') } };

export const Discarding: Story = { args: { traveller: TRAVELLERS[1], isDiscarding: true } };

export const Loading: Story = {
  render: () => <TravellerLoadingView error={null} onRetry={noop} onBack={noop} />,
};
