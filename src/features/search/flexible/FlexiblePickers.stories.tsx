import type { Meta, StoryObj } from '@storybook/react';

import { noop } from '@dev/stories/noop';

import { EMPTY_FLIGHT_FORM } from '../flights/flightForm';
import { BudgetPopup } from './BudgetPopup';
import { TravelDatesPopup } from './TravelDatesPopup';

export default { title: 'Flexible pickers' } satisfies Meta;

const popupProps = { isOpen: true, onClose: noop, onConfirm: noop };

export const Month: StoryObj = {
  render: () => (
    <TravelDatesPopup
      {...popupProps}
      title="When?"
      value={{ ...EMPTY_FLIGHT_FORM, flexibleDates: { month: '2027-05', nights: 7 } }}
    />
  ),
};

export const Budget: StoryObj = { render: () => <BudgetPopup {...popupProps} title="Budget" value={500} /> };
