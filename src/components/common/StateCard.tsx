import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Button, Card, Column, Icon, Text } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

interface StateCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, failed or signed-out state, with the next action. */
export function StateCard({ icon, title, message, action }: StateCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.outerCircle}>
        <View style={styles.innerCircle}>
          <Icon icon={icon} size={26} color="accent" />
        </View>
      </View>
      <Column gap="xs" style={styles.texts}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="caption" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button size="medium" style={styles.action} {...action} />}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  outerCircle: { padding: spacing.md, borderRadius: radius.pill, backgroundColor: colors.accentTint },
  innerCircle: { padding: spacing.md, borderRadius: radius.pill, backgroundColor: colors.accentRange },
  texts: { alignSelf: 'stretch' },
  action: { minWidth: '40%', maxWidth: '100%' },
}));
