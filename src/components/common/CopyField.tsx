import Copy from 'lucide-react-native/icons/copy';

import { Column, IconButton, Row, Text, type TextProps } from '@/components/ui';
import { useDevice } from '@/device/DeviceContext';
import { createStyles, radius, spacing } from '@/theme';

import { showToast } from './ToastHost';

interface CopyFieldProps {
  label: string;
  value: string;
  variant?: TextProps['variant'];
  copyLabel: string;
  copiedMessage: string;
}

export function CopyField({ label, value, variant = 'headline', copyLabel, copiedMessage }: CopyFieldProps) {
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
        <Text variant={variant} selectable>
          {value}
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
