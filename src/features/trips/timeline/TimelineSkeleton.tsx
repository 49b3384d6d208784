import { Column, Row, Skeleton, SkeletonBlock } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

export function TimelineSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.content}>
      <SkeletonBlock width={160} height={20} />
      {[0, 1, 2, 3].map(index => (
        <Row key={index} gap="xl" align="flex-start">
          <Column gap="sm" align="flex-end" style={styles.time}>
            <SkeletonBlock width={44} height={14} />
            <SkeletonBlock width={36} height={10} />
          </Column>
          <Column fill gap="md" style={styles.card}>
            <SkeletonBlock width={72} height={22} borderRadius={radius.badge} />
            <SkeletonBlock width="60%" height={16} />
            <SkeletonBlock width="85%" height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(colors => ({
  content: { gap: spacing.md, padding: spacing.lg },
  time: { width: 66, paddingTop: spacing.lg },
  card: { padding: spacing.md, borderRadius: radius.inset, backgroundColor: colors.inset },
}));
