import { projectCoordinates, wrapDistance, type Coordinates, type Point } from './geometry';

export interface Viewport {
  width: number;
  height: number;
}

/** `x` and `y` are the projected position at the centre. `x` is unbounded, because the world repeats. */
export interface Camera extends Point {
  /** The width and height of the whole world, in dp. */
  worldSize: number;
}

/** A worklet that returns the nearest camera within a map's limits. */
export type CameraClamp = (camera: Camera, viewport: Viewport) => Camera;

const MAX_WORLD_SIZE = 8192;
const MAX_FITTED_WORLD_SIZE = 5800;
const MAX_FITTED_WORLD_SHARE = 0.75;
// Leaves room for the labels, which are above their markers.
const FIT_PADDING = { top: 48, bottom: 24, horizontal: 36 };

function clampWorldSize(worldSize: number, viewport: Viewport): number {
  'worklet';
  return Math.max(Math.min(worldSize, MAX_WORLD_SIZE), viewport.width, viewport.height);
}

/** Keeps the top and bottom edges of the world outside the viewport. */
export function clampCamera(camera: Camera, viewport: Viewport): Camera {
  'worklet';
  const worldSize = clampWorldSize(camera.worldSize, viewport);
  const minY = viewport.height / 2 / worldSize;
  return { x: camera.x, y: Math.max(minY, Math.min(camera.y, 1 - minY)), worldSize };
}

/** Scales the world by `factor`, keeping the position under the screen point `anchor` in place. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  anchor: Point,
  viewport: Viewport,
  clamp: CameraClamp,
): Camera {
  'worklet';
  const { worldSize } = clamp({ ...camera, worldSize: camera.worldSize * factor }, viewport);
  const shift = 1 / camera.worldSize - 1 / worldSize;
  const x = camera.x + (anchor.x - viewport.width / 2) * shift;
  const y = camera.y + (anchor.y - viewport.height / 2) * shift;
  return clamp({ x, y, worldSize }, viewport);
}

/** Returns the screen position of the repetition of `point` that is nearest to the centre. */
export function getScreenPoint(point: Point, camera: Camera, viewport: Viewport): Point {
  'worklet';
  return {
    x: viewport.width / 2 + wrapDistance(point.x - camera.x) * camera.worldSize,
    y: viewport.height / 2 + (point.y - camera.y) * camera.worldSize,
  };
}

/** Returns the narrowest range that contains all `xValues`, which is the complement of their widest gap. */
function findHorizontalRange(xValues: number[]): { start: number; width: number } {
  const sortedValues = [...xValues].sort((a, b) => a - b);
  const gaps = sortedValues.map((x, index) => x - (sortedValues[index - 1] ?? Math.max(...xValues) - 1));
  const widestGap = Math.max(...gaps);
  return { start: sortedValues[gaps.indexOf(widestGap)], width: 1 - widestGap };
}

/** Frames `focus` between the insets. A focus that spans the world is centred on its first position. */
export function fitCamera(focus: Coordinates[], viewport: Viewport, bottomInset = 0, topInset = 0): Camera {
  if (focus.length === 0) {
    return clampCamera({ x: 0.5, y: 0.5, worldSize: 0 }, viewport);
  }
  const points = focus.map(projectCoordinates);
  const { start, width } = findHorizontalRange(points.map(point => point.x));
  const minY = Math.min(...points.map(point => point.y));
  const maxY = Math.max(...points.map(point => point.y));

  const topPadding = FIT_PADDING.top + topInset;
  const bottomPadding = FIT_PADDING.bottom + bottomInset;
  const availableWidth = Math.max(viewport.width - 2 * FIT_PADDING.horizontal, 1);
  const availableHeight = Math.max(viewport.height - topPadding - bottomPadding, 1);
  const unitsPerDp = Math.max(
    width / availableWidth,
    (maxY - minY) / availableHeight,
    1 / MAX_FITTED_WORLD_SIZE,
  );
  const worldSize = clampWorldSize(1 / unitsPerDp, viewport);
  const y = (minY + maxY) / 2 + (bottomPadding - topPadding) / 2 / worldSize;
  const x = width > MAX_FITTED_WORLD_SHARE ? points[0].x : start + width / 2;
  return clampCamera({ x, y, worldSize }, viewport);
}
