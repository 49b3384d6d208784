import { projectCoordinates, wrapDistance, type Coordinates, type Point } from './geometry';

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Short text above the dot. */
  label?: string;
  accessibilityLabel?: string;
  /** A neutral dot marks where a journey starts. */
  tone?: 'accent' | 'neutral';
  isSelected?: boolean;
}

interface Footprint extends Point {
  width: number;
  height: number;
}

// Upper bounds for bold caption text, in dp, including the space between two labels.
const CHARACTER_WIDTH = 8.6;
const LABEL_PADDING = 20;
const LINE_HEIGHT = 17;
const DOT_AND_PADDING_HEIGHT = 25;
const DOT_SIZE = 12;

/** Returns the box around a marker's label and dot. Its `x` and `y` are the projected position of the dot. */
function getFootprint({ position, label }: MapMarker, fontScale: number): Footprint {
  return {
    ...projectCoordinates(position),
    width: label ? label.length * CHARACTER_WIDTH * fontScale + LABEL_PADDING : DOT_SIZE,
    height: label ? LINE_HEIGHT * fontScale + DOT_AND_PADDING_HEIGHT : DOT_SIZE,
  };
}

function isOverlapping(a: Footprint, b: Footprint, worldSize: number): boolean {
  const lowerFootprint = a.y > b.y ? a : b;
  return (
    Math.abs(wrapDistance(a.x - b.x)) * worldSize < (a.width + b.width) / 2 &&
    Math.abs(a.y - b.y) * worldSize < lowerFootprint.height
  );
}

/**
 * Returns the markers whose labels fit without overlap at `worldSize`, and therefore at every larger size.
 * Selected markers have priority, then earlier ones.
 */
export function selectLabeledMarkers(
  markers: MapMarker[],
  worldSize: number,
  fontScale: number,
): MapMarker[] {
  const footprints: Footprint[] = [];
  const labeledMarkers: MapMarker[] = [];
  for (const marker of [
    ...markers.filter(each => each.isSelected),
    ...markers.filter(each => !each.isSelected),
  ]) {
    const footprint = getFootprint(marker, fontScale);
    if (!footprints.some(other => isOverlapping(footprint, other, worldSize))) {
      footprints.push(footprint);
      if (marker.label) {
        labeledMarkers.push(marker);
      }
    }
  }
  return labeledMarkers;
}
