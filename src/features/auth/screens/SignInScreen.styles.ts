import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(colors => ({
  body: { gap: spacing.lg, paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
