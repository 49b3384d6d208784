import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { preventBadLineBreaks } from '@/i18n/text';
import { COMPACT_FONT_SCALE, fontFamilies, typography, useTheme, type ColorName } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives all digits the same width, for times and prices. */
  isTabular?: boolean;
  /** Limits system font scaling, for text in a container that cannot grow. */
  isCompact?: boolean;
}

function formatChildren(children: ReactNode): ReactNode {
  if (Array.isArray(children)) {
    return children.map(formatChildren);
  }
  return typeof children === 'string' ? preventBadLineBreaks(children) : children;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular,
  isCompact,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const textStyle: TextStyle = {
    ...typography[variant],
    ...(weight && { fontFamily: fontFamilies[weight] }),
    ...(isTabular && { fontVariant: ['tabular-nums'] }),
    color: colors[color],
    textAlign: align,
    // Lets text in a row wrap instead of overflowing.
    flexShrink: 1,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      style={[textStyle, style]}
      {...props}
    >
      {props.selectable ? children : formatChildren(children)}
    </NativeText>
  );
}
