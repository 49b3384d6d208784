import { useEffect, useEffectEvent } from 'react';

import { Column, Text } from '@/components/ui';
import type { WebPageProps } from '@/device/webPage';

/** Makes no request, because the fictional providers have no sites. */
export function FakeWebPage({ url, onLoad }: WebPageProps) {
  const reportLoad = useEffectEvent(onLoad);
  useEffect(() => reportLoad(url), [url]);
  return (
    <Column fill align="center" justify="center" gap="xs">
      <Text variant="title">Provider's site</Text>
      <Text variant="caption" color="caption" align="center">
        {url}
      </Text>
    </Column>
  );
}
