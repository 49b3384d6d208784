import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Viewport } from './camera';

/** Measures a view. `viewport` is null until the view has an area. */
export function useViewport() {
  const [viewport, setViewport] = useState<Viewport | null>(null);

  function handleLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0 && (width !== viewport?.width || height !== viewport.height)) {
      setViewport({ width, height });
    }
  }

  return { viewport, handleLayout };
}
