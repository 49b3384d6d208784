import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { size, useTheme } from '@/theme';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Which side of the thumb is highlighted. */
  selects?: 'below' | 'above';
  onChange: (value: number) => void;
}

export function Slider({ label, value, min, max, step = 1, selects = 'below', onChange }: SliderProps) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      thumbSize={size.iconLarge}
      minimumTrackTintColor={selects === 'below' ? colors.accentFill : colors.strongBorder}
      maximumTrackTintColor={selects === 'above' ? colors.accentFill : colors.strongBorder}
      thumbTintColor={colors.accentFill}
      onValueChange={onChange}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: size.touchTarget } });
