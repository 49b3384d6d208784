import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  formCard: { gap: 0, paddingVertical: spacing.xs },
});
