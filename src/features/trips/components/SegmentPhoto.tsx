import { useState } from 'react';
import { Image, type ImageStyle } from 'react-native';

import { usePhotoSource } from '@/api/usePhotoSource';

/** Takes no space when there is no photo or it cannot be loaded, as when the phone is offline. */
export function SegmentPhoto({ url, style }: { url: string | null; style: ImageStyle }) {
  const source = usePhotoSource(url ?? undefined);
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!url || url === failedUrl) {
    return null;
  }
  return <Image aria-hidden source={source} onError={() => setFailedUrl(url)} style={style} />;
}
