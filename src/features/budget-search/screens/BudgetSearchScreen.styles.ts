import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: { paddingHorizontal: spacing.lg, marginTop: -spacing.xs },
  notices: { paddingHorizontal: spacing.lg },
  stateCard: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
