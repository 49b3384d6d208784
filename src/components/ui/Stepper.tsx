import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { createStyles, radius, size, spacing } from '@/theme';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  label: string;
  detail?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, detail, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.row}>
      <Column fill>
        <Text variant="value">{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="caption">
            {detail}
          </Text>
        )}
      </Column>
      <Touchable
        label={t('stepper.decrease', { label })}
        disabled={value <= min}
        hitSlop={spacing.xs}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      >
        <Icon icon={Minus} color="accent" />
      </Touchable>
      <Text variant="title" align="center" isTabular aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <Touchable
        label={t('stepper.increase', { label })}
        disabled={value >= max}
        hitSlop={spacing.xs}
        onPress={() => onChange(value + 1)}
        style={styles.button}
      >
        <Icon icon={Plus} color="accent" />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  row: { minHeight: size.row },
  button: {
    width: size.chip,
    height: size.chip,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  value: { minWidth: spacing.xl, flexShrink: 0 },
}));
