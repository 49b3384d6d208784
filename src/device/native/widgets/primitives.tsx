/**
 * The parts of the Android widgets. The library calls these components as plain functions, so they can use no
 * hook, context or fragment, and cannot return null.
 */
import type { PropsWithChildren } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';

import type { EmptyState, WidgetBadge } from '@/device/widgets';
import { fontFamilies, radius, size, spacing, typography, type ColorName, type Tone } from '@/theme';

import { buildIconSvg, type IconName } from './icons';

// The library applies a weight of 400 to any font file unless it is given another.
const FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;

export interface WidgetContext {
  colors: Record<ColorName, HexColor>;
  now: number;
  isNarrow: boolean;
}

export interface ContextProps {
  context: WidgetContext;
}

export function buildLinkProps(url: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}

interface LabelProps extends ContextProps {
  text: string;
  variant?: keyof typeof typography;
  weight?: keyof typeof FONT_WEIGHTS;
  color?: ColorName;
  maxLines?: number;
}

/** Ignores the system font size, because a widget's frame cannot grow. */
export function Label({
  context,
  text,
  variant = 'value',
  weight = 'semibold',
  color = 'text',
  maxLines = 1,
}: LabelProps) {
  const style = {
    fontSize: typography[variant].fontSize,
    fontFamily: fontFamilies[weight],
    fontWeight: FONT_WEIGHTS[weight],
    color: context.colors[color],
  };
  return <TextWidget text={text} maxLines={maxLines} truncate="END" allowFontScaling={false} style={style} />;
}

export function Caption(props: Pick<LabelProps, 'context' | 'text' | 'maxLines'>) {
  return <Label {...props} variant="caption" weight="regular" color="caption" />;
}

export function WidgetIcon({ name, color, width }: { name: IconName; color: HexColor; width: number }) {
  return <SvgWidget svg={buildIconSvg(name, color)} style={{ width, height: width }} />;
}

export function WidgetRow({ style, ...props }: FlexWidgetProps) {
  return <FlexWidget {...props} style={{ ...styles.row, ...style }} />;
}

/** Takes the free width of a row, and truncates its text instead of pushing its siblings out. */
export function FillColumn({ children }: PropsWithChildren) {
  return <FlexWidget style={styles.fill}>{children}</FlexWidget>;
}

export function Tile({ width, color, children }: PropsWithChildren<{ width: number; color: HexColor }>) {
  const style = { ...styles.tile, width, height: width, borderRadius: width / 3, backgroundColor: color };
  return <FlexWidget style={style}>{children}</FlexWidget>;
}

export function IconTile({
  context,
  icon,
  tone,
  width,
}: ContextProps & { icon: IconName; tone: Tone; width: number }) {
  return (
    <Tile width={width} color={context.colors[`${tone}Tint`]}>
      <WidgetIcon name={icon} color={context.colors[tone]} width={width / 2} />
    </Tile>
  );
}

export function Badge({ context, label, tone, icon }: ContextProps & WidgetBadge & { icon?: IconName }) {
  return (
    <FlexWidget style={{ ...styles.badge, backgroundColor: context.colors[`${tone}Tint`] }}>
      {icon && <WidgetIcon name={icon} color={context.colors[tone]} width={spacing.md} />}
      <Label context={context} text={label} variant="caption" color={tone} />
    </FlexWidget>
  );
}

export function WidgetCard({ context, style, ...props }: ContextProps & FlexWidgetProps) {
  return <FlexWidget {...props} style={{ ...styles.card, backgroundColor: context.colors.card, ...style }} />;
}

export function EmptyWidget({
  context,
  icon,
  url,
  state,
}: ContextProps & { icon: IconName; url: string; state: EmptyState }) {
  return (
    <WidgetCard
      context={context}
      {...buildLinkProps(url, `${state.title}. ${state.message}`)}
      style={styles.emptyCard}
    >
      <WidgetRow style={{ flexGap: spacing.md }}>
        <IconTile context={context} icon={icon} tone="accent" width={size.headerButton} />
        <FillColumn>
          <Label context={context} text={state.title} variant="title" weight="bold" />
          <Label
            context={context}
            text={state.message}
            variant="body"
            weight="regular"
            color="caption"
            maxLines={2}
          />
        </FillColumn>
      </WidgetRow>
    </WidgetCard>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  emptyCard: { justifyContent: 'center' },
  row: { width: 'match_parent', flexDirection: 'row', alignItems: 'center', flexGap: spacing.sm },
  fill: { flex: 1, width: 0, flexGap: spacing.xxs },
  tile: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
} satisfies Record<string, FlexWidgetStyle>;
