import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled Pressable with press feedback. */
export function Touchable({
  label,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...props
}: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  scaled: { transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.4 },
});
