import { useState, type CSSProperties } from 'react';

import { Popup, PopupBody } from '@/components/modals';
import type { DateTimePickerProps } from '@/device/dateTimePicker';
import { fontFamilies, radius, spacing, typography, useTheme } from '@/theme';

function ValueInput({ mode, initialValue, minDate, maxDate, onSelect }: DateTimePickerProps) {
  const { scheme, colors } = useTheme();
  const [draft, setDraft] = useState({ value: initialValue, isValid: true });
  const style: CSSProperties = {
    padding: spacing.md,
    border: `1.5px solid ${colors.strongBorder}`,
    borderRadius: radius.inset,
    background: colors.card,
    color: colors.text,
    colorScheme: scheme,
    fontFamily: fontFamilies.medium,
    fontSize: typography.heading.fontSize,
  };
  return (
    <PopupBody action={{ label: 'Done', disabled: !draft.isValid, onPress: () => onSelect(draft.value) }}>
      <input
        aria-label="Picker value"
        type={mode}
        value={draft.value}
        min={minDate}
        max={maxDate}
        required
        autoFocus
        onChange={({ target }) => setDraft({ value: target.value, isValid: target.validity.valid })}
        style={style}
      />
    </PopupBody>
  );
}

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  return (
    <Popup isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <ValueInput {...props} />
    </Popup>
  );
}
