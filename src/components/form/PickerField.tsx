import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { FieldFrame, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

interface PickerFieldProps {
  label: string;
  /** The text of the chosen value. */
  value?: string;
  placeholder?: string;
  error?: string;
  icon?: LucideIcon;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen in a picker, which `onPress` opens. */
export function PickerField({
  label,
  value,
  placeholder,
  error,
  icon = ChevronDown,
  onPress,
  onClear,
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = value || (placeholder ?? t('form.choose'));
  const canClear = onClear !== undefined && Boolean(value);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        label={t('labelledValue', { label, value: text })}
        onPress={openPicker}
        style={styles.button}
      >
        <Text variant="title" weight="medium" color={value ? 'text' : 'caption'}>
          {text}
        </Text>
        {!canClear && <Icon icon={icon} color="caption" />}
      </Touchable>
      {canClear && (
        <IconButton
          icon={CircleX}
          label={t('form.clearField', { label })}
          color="caption"
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
});
