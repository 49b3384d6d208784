import { Card, Column, Divider, Row, Skeleton, SkeletonBlock } from '@/components/ui';
import { radius } from '@/theme';

export function StaySkeleton() {
  return (
    <Skeleton>
      <Column gap="md">
        <Card>
          <SkeletonBlock width={80} height={22} borderRadius={radius.badge} />
          <SkeletonBlock width="60%" height={24} />
          <Divider />
          <Row justify="space-between">
            {(['flex-start', 'flex-end'] as const).map(alignment => (
              <Column key={alignment} gap="sm" align={alignment}>
                <SkeletonBlock width={64} height={12} />
                <SkeletonBlock width={96} height={32} />
                <SkeletonBlock width={80} height={14} />
              </Column>
            ))}
          </Row>
        </Card>
        <Card>
          <SkeletonBlock height={60} borderRadius={radius.inset} />
          {[0, 1, 2].map(index => (
            <Row key={index} justify="space-between">
              <SkeletonBlock width="25%" height={14} />
              <SkeletonBlock width="35%" height={14} />
            </Row>
          ))}
        </Card>
      </Column>
    </Skeleton>
  );
}
