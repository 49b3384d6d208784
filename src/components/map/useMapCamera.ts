import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { clampCamera, zoomCamera, type Camera, type CameraClamp, type Viewport } from './camera';
import { wrapDistance } from './geometry';

/** What a layer needs to position itself on the UI thread. */
export interface LayerProps {
  camera: DerivedValue<Camera>;
  viewport: Viewport;
}

/** How far the camera can pan, in dp, before React renders the tiles and labels again. */
export const LAYOUT_STEP = 64;
const LAYOUT_STEPS_PER_ZOOM_LEVEL = 6;
export const MOVE_TIMING = { duration: 400, easing: Easing.out(Easing.cubic) };

export function roundDownWorldSize(camera: Camera): Camera {
  'worklet';
  const step = Math.floor(Math.log2(camera.worldSize) * LAYOUT_STEPS_PER_ZOOM_LEVEL);
  return { ...camera, worldSize: 2 ** (step / LAYOUT_STEPS_PER_ZOOM_LEVEL) };
}

/**
 * Moves the camera on the UI thread, by gesture and whenever `fittedCamera` changes.
 * `layoutCamera` follows it in coarse steps, for choosing which tiles and labels to mount.
 */
export function useMapCamera(
  fittedCamera: Camera,
  viewport: Viewport,
  isInteractive: boolean,
  clamp: CameraClamp = clampCamera,
) {
  const x = useSharedValue(fittedCamera.x);
  const y = useSharedValue(fittedCamera.y);
  const worldSize = useSharedValue(fittedCamera.worldSize);
  const camera = useDerivedValue(() =>
    clamp({ x: x.get(), y: y.get(), worldSize: worldSize.get() }, viewport),
  );

  const [layoutCamera, setLayoutCamera] = useState(() => roundDownWorldSize(fittedCamera));
  const reportedCamera = useSharedValue(layoutCamera);
  useAnimatedReaction(
    () => roundDownWorldSize(camera.get()),
    current => {
      const reported = reportedCamera.get();
      const distance = Math.hypot(current.x - reported.x, current.y - reported.y) * current.worldSize;
      if (distance > LAYOUT_STEP || current.worldSize !== reported.worldSize) {
        reportedCamera.set(current);
        scheduleOnRN(setLayoutCamera, current);
      }
    },
  );

  const animateCamera = useCallback(
    (target: Camera) => {
      'worklet';
      x.set(withTiming(x.get() + wrapDistance(target.x - x.get()), MOVE_TIMING));
      y.set(withTiming(target.y, MOVE_TIMING));
      worldSize.set(withTiming(target.worldSize, MOVE_TIMING));
    },
    [x, y, worldSize],
  );

  useEffect(() => {
    scheduleOnUI(animateCamera, { x: fittedCamera.x, y: fittedCamera.y, worldSize: fittedCamera.worldSize });
  }, [animateCamera, fittedCamera.x, fittedCamera.y, fittedCamera.worldSize]);

  const gesture = useMemo(() => {
    // Reads the sources instead of `camera`, which lags when two gestures update within one frame.
    const getCamera = () => {
      'worklet';
      return clamp({ x: x.get(), y: y.get(), worldSize: worldSize.get() }, viewport);
    };
    const setCamera = (target: Camera) => {
      'worklet';
      x.set(target.x);
      y.set(target.y);
      worldSize.set(target.worldSize);
    };

    const pan = Gesture.Pan()
      .enabled(isInteractive)
      .averageTouches(true)
      .onChange(event => {
        const current = getCamera();
        setCamera({
          x: current.x - event.changeX / current.worldSize,
          y: current.y - event.changeY / current.worldSize,
          worldSize: current.worldSize,
        });
      })
      .onEnd(event => {
        // withDecay stops below a fixed velocity, so it runs in dp and scales its steps to projected units.
        const velocityFactor = 1 / worldSize.get();
        x.set(withDecay({ velocity: -event.velocityX, velocityFactor }));
        y.set(withDecay({ velocity: -event.velocityY, velocityFactor }));
      });
    const pinch = Gesture.Pinch()
      .enabled(isInteractive)
      .onChange(event =>
        setCamera(
          zoomCamera(getCamera(), event.scaleChange, { x: event.focalX, y: event.focalY }, viewport, clamp),
        ),
      );
    const doubleTap = Gesture.Tap()
      .enabled(isInteractive)
      .numberOfTaps(2)
      .onStart(event => animateCamera(zoomCamera(getCamera(), 2, event, viewport, clamp)));
    return Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch));
  }, [animateCamera, clamp, isInteractive, viewport, worldSize, x, y]);

  function zoomBy(factor: number) {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    scheduleOnUI(animateCamera, zoomCamera(camera.get(), factor, center, viewport, clamp));
  }

  return { camera, layoutCamera, gesture, zoomBy };
}
