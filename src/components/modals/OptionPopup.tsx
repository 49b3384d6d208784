import { ListRow } from '@/components/ui';

import { Popup, PopupBody, type PopupProps } from './Popup';

interface OptionPopupProps<Value> extends PopupProps {
  options: { value: Value; label: string; detail?: string }[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionPopup<Value extends string | number>({
  options,
  value,
  onSelect,
  ...popupProps
}: OptionPopupProps<Value>) {
  return (
    <Popup {...popupProps}>
      <PopupBody>
        {options.map(option => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.detail}
            selection={{ kind: 'radio', isSelected: option.value === value }}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </PopupBody>
    </Popup>
  );
}
