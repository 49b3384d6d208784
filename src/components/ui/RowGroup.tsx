import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '@/theme';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Text } from './Text';

/** A block of rows inside a ScreenBody, extended over the body's gutters to the edges of the screen. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text variant="caption" weight="semibold" color="caption" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A row that opens a screen or a picker. */
export function LinkRow(props: Omit<ComponentProps<typeof ListRow>, 'trailing' | 'selection'>) {
  return <ListRow {...props} trailing={<Icon icon={ChevronRight} color="caption" />} />;
}

const useStyles = createStyles(colors => ({
  group: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { paddingTop: spacing.md },
}));
