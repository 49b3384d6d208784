import { Card, Column, Row, Skeleton, SkeletonBlock } from '@/components/ui';

export function OptionsSkeleton() {
  return (
    <Skeleton>
      <Column gap="md">
        <SkeletonBlock width="70%" height={28} />
        {[0, 1, 2].map(index => (
          <Card key={index}>
            <Row gap="md">
              <SkeletonBlock width={32} height={32} />
              <SkeletonBlock width="60%" height={20} />
            </Row>
            <SkeletonBlock height={6} />
            <Row justify="space-between">
              <SkeletonBlock width={96} height={24} />
              <SkeletonBlock width={64} height={36} />
            </Row>
          </Card>
        ))}
      </Column>
    </Skeleton>
  );
}
