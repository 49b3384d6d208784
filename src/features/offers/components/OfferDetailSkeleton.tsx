import type { ComponentType } from 'react';

import { Card, Column, Skeleton, SkeletonBlock } from '@/components/ui';
import { radius } from '@/theme';

export function OfferDetailSkeleton({ RowSkeleton }: { RowSkeleton: ComponentType }) {
  return (
    <Skeleton>
      <Column gap="md">
        <RowSkeleton />
        <Card>
          <SkeletonBlock width="35%" height={18} />
          {[0, 1, 2].map(index => (
            <SkeletonBlock key={index} height={56} borderRadius={radius.inset} />
          ))}
        </Card>
      </Column>
    </Skeleton>
  );
}
