import type { ComponentType } from 'react';

import { Column, Skeleton } from '@/components/ui';

export function ResultsSkeleton({ RowSkeleton }: { RowSkeleton: ComponentType }) {
  return (
    <Skeleton>
      <Column gap="md">
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </Column>
    </Skeleton>
  );
}
