import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { joinDetails } from '@/i18n/text';
import { size, spacing, type ColorName } from '@/theme';

import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Shows `value` as an action, such as "Connect". */
  isValueEmphasized?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a checkbox or a radio button. */
  selection?: { kind: 'checkbox' | 'radio'; isSelected: boolean };
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  isValueEmphasized,
  leading,
  trailing,
  selection,
  onPress,
}: ListRowProps) {
  const isValueBelow = useHasLargeText() && subtitle !== undefined;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={[styles.titles, isValueBelow && styles.fullWidth]}>
          <Text variant="value" weight={subtitle ? 'semibold' : 'medium'} color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="caption">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text
            color={isValueEmphasized ? 'accent' : 'caption'}
            weight={isValueEmphasized ? 'semibold' : undefined}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {selection && <SelectionMark {...selection} />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={joinDetails(title, subtitle, value)}
      role={selection?.kind}
      aria-checked={selection?.isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  // The value moves below the titles when it would leave them less than half of the width.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  titles: { flexGrow: 1, flexBasis: '55%' },
  fullWidth: { flexBasis: '100%' },
});
