import type { PropsWithChildren } from 'react';

import { Column, Row, Text } from '@/components/ui';

export function FilterSection({
  title,
  value,
  children,
}: PropsWithChildren<{ title: string; value?: string }>) {
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <Row justify="space-between" wrap>
        <Text variant="value" role="heading">
          {title}
        </Text>
        {value !== undefined && (
          <Text weight="semibold" color="accent" isTabular>
            {value}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}
