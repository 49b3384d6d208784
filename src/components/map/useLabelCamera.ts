import { useEffect, useState } from 'react';

import type { Camera } from './camera';
import { MOVE_TIMING, roundDownWorldSize } from './useMapCamera';

// `layoutCamera` reaches React a few frames after the animation ends.
const ARRIVAL_DELAY_MS = MOVE_TIMING.duration + 100;

/** Chooses labels for the end of a move to `fittedCamera`, so that none appears only to be hidden on the way. */
export function useLabelCamera(fittedCamera: Camera, layoutCamera: Camera): Camera {
  const targetKey = [fittedCamera.x, fittedCamera.y, fittedCamera.worldSize].join();
  const [reachedKey, setReachedKey] = useState(targetKey);
  const isMoving = targetKey !== reachedKey;

  useEffect(() => {
    if (!isMoving) {
      return;
    }
    const timer = setTimeout(() => setReachedKey(targetKey), ARRIVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isMoving, targetKey]);

  return isMoving ? roundDownWorldSize(fittedCamera) : layoutCamera;
}
