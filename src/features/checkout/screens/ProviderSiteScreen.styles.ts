import { createStyles } from '@/theme';

export const useStyles = createStyles(colors => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.page },
}));
