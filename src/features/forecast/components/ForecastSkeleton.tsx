import { Card, Column, Skeleton, SkeletonBlock } from '@/components/ui';

export function ForecastSkeleton() {
  return (
    <Skeleton>
      <Column gap="md">
        <Card>
          <SkeletonBlock width="50%" height={36} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="70%" height={14} />
        </Card>
        <Card>
          <SkeletonBlock width="30%" height={12} />
          <SkeletonBlock width="40%" height={36} />
          <SkeletonBlock height={220} />
        </Card>
        <Card>
          <SkeletonBlock width="60%" height={18} />
          <SkeletonBlock height={14} />
          <SkeletonBlock height={14} />
        </Card>
      </Column>
    </Skeleton>
  );
}
