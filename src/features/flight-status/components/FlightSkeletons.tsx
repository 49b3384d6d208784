import { Card, Column, Divider, Row, Skeleton, SkeletonBlock } from '@/components/ui';
import { radius, size } from '@/theme';

function TitleBlocks() {
  return (
    <Row gap="md">
      <SkeletonBlock width={size.tile} height={size.tile} borderRadius={radius.tile} />
      <Column fill gap="sm">
        <SkeletonBlock width="60%" height={16} />
        <SkeletonBlock width="85%" height={12} />
      </Column>
      <SkeletonBlock width={64} height={22} borderRadius={radius.badge} />
    </Row>
  );
}

export function FlightCardSkeleton() {
  return (
    <Skeleton>
      <Card>
        <TitleBlocks />
        <Row gap="md">
          <SkeletonBlock width={60} height={36} />
          <Column fill>
            <SkeletonBlock height={4} />
          </Column>
          <SkeletonBlock width={60} height={36} />
        </Row>
        <Divider />
        <Row justify="space-between">
          <SkeletonBlock width={120} height={14} />
          <SkeletonBlock width={64} height={14} />
        </Row>
      </Card>
    </Skeleton>
  );
}

export function FlightDetailSkeleton() {
  return (
    <Skeleton>
      <Column gap="xl">
        <TitleBlocks />
        <Row justify="space-between">
          {(['flex-start', 'flex-end'] as const).map(alignment => (
            <Column key={alignment} gap="sm" align={alignment}>
              <SkeletonBlock width={72} height={12} />
              <SkeletonBlock width={96} height={32} />
            </Column>
          ))}
        </Row>
        <SkeletonBlock height={4} />
        <Row gap="sm">
          {[0, 1, 2].map(index => (
            <Column key={index} fill>
              <SkeletonBlock height={66} borderRadius={radius.inset} />
            </Column>
          ))}
        </Row>
      </Column>
    </Skeleton>
  );
}
