export * from './DestinationImage';
export { findDestinationPhoto } from './destinationPhotos';
export { listGreatCirclePoints, type Coordinates } from './geometry';
export type { MapMarker } from './labels';
export type { MapPlane } from './PlaneMarker';
export type { MapLine } from './ShapeLayer';
export * from './WorldMap';
