import type { Meta, StoryObj } from '@storybook/react';

import { ALERT_LIMIT_REFUSAL, hotelAlert, regionAlert, routeAlert } from '@dev/fixtures/alerts';
import { noop } from '@dev/stories/noop';

import { AlertLimitDialog } from '../components/AlertLimitDialog';
import { buildAlertForm, EMPTY_ALERT_FORM } from '../form/alertForm';
import { AlertPickers } from '../form/AlertPickers';
import { AlertFormScreenView } from './AlertFormScreen.view';

const meta = {
  title: 'Alerts/Form',
  component: AlertFormScreenView,
  args: {
    form: EMPTY_ALERT_FORM,
    errors: {},
    currency: 'USD',
    isEditing: false,
    isSaving: false,
    onChange: noop,
    onSubmit: noop,
    onBack: noop,
  },
} satisfies Meta<typeof AlertFormScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const Region: Story = { args: { form: buildAlertForm(regionAlert) } };
export const EditedHotel: Story = {
  args: {
    form: buildAlertForm(hotelAlert),
    isEditing: true,
    notice: 'Changing the trip starts a new price history.',
  },
};
export const Invalid: Story = {
  args: {
    form: { ...buildAlertForm(routeAlert), dates: null, targetPriceText: '0' },
    errors: {
      dates: 'Choose dates or a month.',
      targetPrice: 'Enter a whole amount above zero, such as 500.',
    },
  },
};
export const Saving: Story = { args: { form: buildAlertForm(routeAlert), isSaving: true } };
export const LimitReached: Story = {
  args: { form: buildAlertForm(routeAlert), errorMessage: ALERT_LIMIT_REFUSAL.message },
};
export const LimitDialog: Story = {
  render: () => (
    <AlertLimitDialog isOpen message={ALERT_LIMIT_REFUSAL.message} onManageAlerts={noop} onClose={noop} />
  ),
};
export const RegionPicker: Story = {
  render: args => <AlertPickers {...args} openPicker="region" onOpenPickerChange={noop} />,
};
export const FlexibleStayPicker: Story = {
  args: { form: { ...buildAlertForm(hotelAlert), flexibleDates: { month: '2027-04', nights: 3 } } },
  render: args => <AlertPickers {...args} openPicker="dates" onOpenPickerChange={noop} />,
};
