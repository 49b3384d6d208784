import { View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: spacing.lg,
    gap: spacing.md,
  },
}));
