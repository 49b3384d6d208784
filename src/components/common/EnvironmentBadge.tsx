import { createContext, useContext } from 'react';

import { Text } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

export const EnvironmentLabelContext = createContext<string | undefined>(undefined);

/** Shows the label that the entry point gave to `<App>`, if any. */
export function EnvironmentBadge() {
  const label = useContext(EnvironmentLabelContext);
  const styles = useStyles();
  if (!label) {
    return null;
  }
  return (
    <Text variant="tab" weight="bold" color="warning" align="center" isCompact style={styles.badge}>
      {label}
    </Text>
  );
}

const useStyles = createStyles(colors => ({
  badge: {
    padding: spacing.xs,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: colors.warningTint,
  },
}));
