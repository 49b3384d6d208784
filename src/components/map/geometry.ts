export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Point {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_LATITUDE = 85.05;
const GREAT_CIRCLE_STEP_COUNT = 48;

/** Returns the Web Mercator position, from (0, 0) in the north-west to (1, 1) in the south-east. */
export function projectCoordinates({ lat, lon }: Coordinates): Point {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(lat, MAX_LATITUDE)) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(latitude)) / (2 * Math.PI) };
}

/** Returns the shorter way around the world for a projected horizontal distance, from -0.5 to 0.5. */
export function wrapDistance(distance: number): number {
  'worklet';
  return distance - Math.round(distance);
}

function toUnitVector({ lat, lon }: Coordinates): number[] {
  const [latitude, longitude] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE];
  return [
    Math.cos(latitude) * Math.cos(longitude),
    Math.cos(latitude) * Math.sin(longitude),
    Math.sin(latitude),
  ];
}

/** Returns the position at `fraction` (0 to 1) of the shortest route. */
export function interpolateGreatCircle(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  const [start, end] = [toUnitVector(from), toUnitVector(to)];
  const chordLength = Math.hypot(...start.map((component, axis) => component - end[axis]));
  const angle = 2 * Math.asin(Math.min(chordLength / 2, 1));
  if (angle === 0) {
    return from;
  }
  const [x, y, z] = start.map(
    (component, axis) =>
      component * Math.sin((1 - fraction) * angle) + end[axis] * Math.sin(fraction * angle),
  );
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

/** Returns evenly spaced positions on the shortest route, including both ends. */
export function listGreatCirclePoints(from: Coordinates, to: Coordinates): Coordinates[] {
  if (from.lat === to.lat && from.lon === to.lon) {
    return [from, to];
  }
  return Array.from({ length: GREAT_CIRCLE_STEP_COUNT + 1 }, (_, index) =>
    interpolateGreatCircle(from, to, index / GREAT_CIRCLE_STEP_COUNT),
  );
}

/** Returns the direction in which the shortest route leaves `from`, in degrees clockwise from north. */
export function computeBearing(from: Coordinates, to: Coordinates): number {
  const [start, next] = projectLine([from, interpolateGreatCircle(from, to, 0.001)]);
  return (Math.atan2(next.x - start.x, start.y - next.y) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Projects a line without a jump at the antimeridian: `x` continues below 0 or above 1. */
export function projectLine(line: Coordinates[]): Point[] {
  const points = line.map(projectCoordinates);
  for (let index = 1; index < points.length; index++) {
    points[index].x = points[index - 1].x + wrapDistance(points[index].x - points[index - 1].x);
  }
  return points;
}
