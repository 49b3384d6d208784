/** Places a terminal, which is measured in metres, in the unit square that the shared map camera moves over. */
import type { MapBounds } from '@/api/schema';
import type { Camera, CameraClamp, Point, Viewport } from '@/components/map';

const MAX_DP_PER_METER = 12;
const MAX_FITTED_DP_PER_METER = 3;
const MIN_TERMINAL_SIZE = 200;
// Leaves room for the floor switch on the left, and for the credit and the buttons below.
const FIT_PADDING = { left: 68, right: 32, top: 22, bottom: 52 };
// The camera's square repeats horizontally. A terminal that fills a quarter of it is never seen twice.
const WORLD_TO_TERMINAL_RATIO = 4;

/** Returns the side of the camera's square, in metres. */
export function getWorldMeters({ minX, minY, maxX, maxY }: MapBounds): number {
  return WORLD_TO_TERMINAL_RATIO * Math.max(maxX - minX, maxY - minY);
}

/** Limits the zoom, and keeps part of the terminal on screen above the sheet. */
export function createTerminalClamp(bounds: MapBounds): CameraClamp {
  const worldMeters = getWorldMeters(bounds);
  return (camera, viewport) => {
    'worklet';
    const worldSize = Math.max(
      Math.min(camera.worldSize, MAX_DP_PER_METER * worldMeters),
      MIN_TERMINAL_SIZE * WORLD_TO_TERMINAL_RATIO,
    );
    const maxY = bounds.maxY / worldMeters + viewport.height / 3 / worldSize;
    return {
      x: Math.max(bounds.minX / worldMeters, Math.min(camera.x, bounds.maxX / worldMeters)),
      y: Math.max(bounds.minY / worldMeters, Math.min(camera.y, maxY)),
      worldSize,
    };
  };
}

/** Frames `points` in the part of the viewport above `bottomInset`. */
export function fitTerminalCamera(
  points: Point[],
  bounds: MapBounds,
  viewport: Viewport,
  bottomInset: number,
): Camera {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const [minX, maxX, minY, maxY] = [
    Math.min(...xValues),
    Math.max(...xValues),
    Math.min(...yValues),
    Math.max(...yValues),
  ];
  const worldMeters = getWorldMeters(bounds);
  const bottomPadding = FIT_PADDING.bottom + bottomInset;
  const dpPerMeter = Math.min(
    (viewport.width - FIT_PADDING.left - FIT_PADDING.right) / (maxX - minX),
    Math.max(viewport.height - FIT_PADDING.top - bottomPadding, 1) / (maxY - minY),
    MAX_FITTED_DP_PER_METER,
  );
  const worldSize = Math.max(dpPerMeter * worldMeters, MIN_TERMINAL_SIZE * WORLD_TO_TERMINAL_RATIO);
  return {
    x: (minX + maxX) / 2 / worldMeters + (FIT_PADDING.right - FIT_PADDING.left) / 2 / worldSize,
    y: (minY + maxY) / 2 / worldMeters + (bottomPadding - FIT_PADDING.top) / 2 / worldSize,
    worldSize,
  };
}
