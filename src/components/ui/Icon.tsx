import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { size as sizes, useTheme, type ColorName } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control that contains the icon carries the accessibility label. */
export function Icon({ icon: Glyph, size = sizes.icon, color = 'text', strokeWidth = 2 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
