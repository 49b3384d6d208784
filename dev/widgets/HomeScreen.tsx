/** Draws the Android widgets' element trees with React Native views, so that stories can show them. */
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type SvgWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

import { renderWidget, WIDGET_NAMES } from '@/device/native/widgets/renderWidget';
import type { WidgetSnapshot } from '@/device/widgets';
import { size, spacing, useTheme } from '@/theme';

function convertLength(length: FlexWidgetStyle['width']) {
  return length === 'match_parent' ? '100%' : length;
}

function convertStyle({ width, height, flex, flexGap, ...style }: FlexWidgetStyle = {}): ViewStyle {
  return {
    alignItems: 'flex-start',
    maxWidth: '100%',
    ...style,
    width: convertLength(width),
    height: convertLength(height),
    flexGrow: flex,
    gap: flexGap,
  } as ViewStyle;
}

function convertNode(node: ReactNode): ReactNode {
  if (!isValidElement(node)) {
    return null;
  }
  if (node.type === FlexWidget) {
    const { style, children } = node.props as FlexWidgetProps;
    return <View style={convertStyle(style)}>{Children.map(children, convertNode)}</View>;
  }
  if (node.type === TextWidget) {
    const { text, maxLines, style: { color, fontFamily, fontSize } = {} } = node.props as TextWidgetProps;
    return (
      <Text numberOfLines={maxLines} allowFontScaling={false} style={{ color, fontFamily, fontSize }}>
        {text}
      </Text>
    );
  }
  if (node.type === SvgWidget) {
    const { svg, style } = node.props as SvgWidgetProps;
    return <SvgXml xml={String(svg)} width={style?.width} height={style?.height} />;
  }
  return convertNode((node.type as (props: unknown) => ReactNode)(node.props));
}

export function HomeScreen({ snapshot, now }: { snapshot: WidgetSnapshot; now: number }) {
  const { scheme, colors } = useTheme();
  const width = useWindowDimensions().width - 2 * spacing.xl;
  return (
    <View style={[styles.wallpaper, { backgroundColor: colors.accentMuted }]}>
      {WIDGET_NAMES.map(widgetName => (
        <View key={widgetName} style={styles.cell}>
          {convertNode(renderWidget({ widgetName, width }, snapshot, now)[scheme])}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { flex: 1, gap: spacing.xl, paddingHorizontal: spacing.xl, paddingTop: size.header },
  cell: { height: 160 },
});
