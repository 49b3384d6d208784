import type { PopupProps } from '@/components/modals';

import type { FlightForm } from '../flights/flightForm';
import { TravelDatesPopup } from './TravelDatesPopup';

interface FlightDatesPopupProps extends PopupProps {
  form: FlightForm;
  onConfirm: (changes: Partial<FlightForm>) => void;
}

export function FlightDatesPopup({ form, ...props }: FlightDatesPopupProps) {
  return <TravelDatesPopup {...props} value={form} isFlexibleOnly={form.isAnywhere} />;
}
