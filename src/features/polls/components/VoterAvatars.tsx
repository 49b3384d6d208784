import { View } from 'react-native';

import { Avatar, Row } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

const MAX_AVATAR_COUNT = 3;

export function VoterAvatars({ names }: { names: string[] }) {
  const styles = useStyles();
  return (
    <Row>
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar name={name} size={spacing.xl} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  ring: { padding: spacing.xxs, borderRadius: radius.pill, backgroundColor: colors.card },
  overlapping: { marginLeft: -10 },
}));
