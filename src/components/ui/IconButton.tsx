import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { size, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: IconButtonProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={disabled} style={styles.button}>
      <Icon icon={icon} size={size.iconLarge} color={color} strokeWidth={1.9} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.headerButton,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
