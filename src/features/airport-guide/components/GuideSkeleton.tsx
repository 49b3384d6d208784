import { View } from 'react-native';

import { Column, Row, Skeleton, SkeletonBlock } from '@/components/ui';
import { createStyles, radius, size, spacing } from '@/theme';

import { THUMBNAIL_SIZE } from './VenueListItem';

const CHIP_WIDTHS = [120, 64, 72];

function SkeletonRow({ tileSize }: { tileSize: number }) {
  return (
    <Row gap="md">
      <SkeletonBlock width={tileSize} height={tileSize} borderRadius={radius.inset} />
      <Column fill gap="sm">
        <SkeletonBlock width="50%" height={16} />
        <SkeletonBlock width="80%" height={12} />
      </Column>
    </Row>
  );
}

export function GuideSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.map}>
      <View style={styles.sheet}>
        <Skeleton style={styles.rows}>
          <SkeletonRow tileSize={size.tile} />
          <Row gap="sm">
            {CHIP_WIDTHS.map(width => (
              <SkeletonBlock key={width} width={width} height={size.chip} borderRadius={radius.pill} />
            ))}
          </Row>
          {[0, 1, 2].map(index => (
            <SkeletonRow key={index} tileSize={THUMBNAIL_SIZE} />
          ))}
        </Skeleton>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  map: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.terminalGround },
  sheet: {
    height: '50%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  rows: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
}));
