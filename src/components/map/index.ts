export { getScreenPoint, type Camera, type CameraClamp, type Viewport } from './camera';
export * from './DestinationImage';
export { findDestinationPhoto } from './destinationPhotos';
export {
  computeBearing,
  interpolateGreatCircle,
  listGreatCirclePoints,
  type Coordinates,
  type Point,
} from './geometry';
export type { MapMarker } from './labels';
export type { MapPlane } from './PlaneMarker';
export type { MapLine } from './ShapeLayer';
export * from './useMapCamera';
export * from './useViewport';
export * from './WorldMap';
export * from './ZoomButtons';
