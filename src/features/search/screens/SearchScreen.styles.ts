import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  formCard: { gap: spacing.xxs, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
