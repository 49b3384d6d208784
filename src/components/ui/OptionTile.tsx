import { useHasLargeText } from '@/hooks/useHasLargeText';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, size, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionTileProps {
  label: string;
  detail: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A two-line checkbox. Tiles in a wrapping row share its width. */
export function OptionTile({ label, detail, isSelected, onPress }: OptionTileProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      label={joinDetails(label, detail)}
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, hasLargeText && styles.halfWidth, isSelected && styles.selected]}
    >
      <Text weight="semibold" color={isSelected ? 'accent' : 'text'} align="center">
        {label}
      </Text>
      <Text variant="caption" color={isSelected ? 'accent' : 'caption'} align="center">
        {detail}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: size.button,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inset,
  },
  halfWidth: { flexBasis: '45%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
