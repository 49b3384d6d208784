import { useState } from 'react';

import { Popup, PopupBody } from '@/components/modals';
import { TextField } from '@/components/ui';
import type { DateTimePickerProps } from '@/device/dateTimePicker';

function ValueInput({ initialValue, onSelect }: DateTimePickerProps) {
  const [draft, setDraft] = useState(initialValue);
  return (
    <PopupBody action={{ label: 'Done', onPress: () => onSelect(draft) }}>
      <TextField label="Picker value" value={draft} onChangeText={setDraft} />
    </PopupBody>
  );
}

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return (
    <Popup isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <ValueInput {...props} />
    </Popup>
  );
}
