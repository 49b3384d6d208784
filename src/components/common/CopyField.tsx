import Copy from 'lucide-react-native/icons/copy';

import { Column, IconButton, Row, Text, type TextProps } from '@/components/ui';
import { useDevice } from '@/device/DeviceContext';
import { createStyles, radius, spacing } from '@/theme';

import { showToast } from './ToastHost';

interface CopyFieldProps {
  label: string;
  value: string;
  /** Shown instead of `value`, and not selectable, because it may hold invisible line-break characters. */
  displayValue?: string;
  variant?: TextProps['variant'];
  copyLabel: string;
  copiedMessage: string;
}

export function CopyField({
  label,
  value,
  displayValue,
  variant = 'headline',
  copyLabel,
  copiedMessage,
}: CopyFieldProps) {
  const { clipboard } = useDevice();
  const styles = useStyles();

  function copyValue() {
    clipboard.copyText(value);
    showToast(copiedMessage);
  }

  return (
    <Row style={styles.field}>
      <Column fill>
        <Text variant="caption" color="caption">
          {label}
        </Text>
        <Text variant={variant} selectable={displayValue === undefined}>
          {displayValue ?? value}
        </Text>
      </Column>
      <IconButton icon={Copy} color="accent" label={copyLabel} onPress={copyValue} />
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  field: {
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
}));
