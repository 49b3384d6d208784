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

function getLabeledHeight(fontScale: number): number {
  return LINE_HEIGHT * fontScale + DOT_AND_PADDING_HEIGHT;
}

/** Returns the box around a marker's label and dot. Its `x` and `y` are the projected position of the dot. */
function getFootprint({ position, label }: MapMarker, fontScale: number): Footprint {
  const { x, y } = projectCoordinates(position);
  return {
    x,
    y,
    width: label ? label.length * CHARACTER_WIDTH * fontScale + LABEL_PADDING : DOT_SIZE,
    height: label ? getLabeledHeight(fontScale) : DOT_SIZE,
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
  // With rows as high as a label, a footprint can overlap only those in its own and the adjacent rows.
  const footprintsByRow: Record<number, Footprint[] | undefined> = {};
  const labeledMarkers: MapMarker[] = [];
  for (const marker of [
    ...markers.filter(({ isSelected }) => isSelected),
    ...markers.filter(({ isSelected }) => !isSelected),
  ]) {
    const footprint = getFootprint(marker, fontScale);
    const row = Math.floor((footprint.y * worldSize) / getLabeledHeight(fontScale));
    const hasOverlap = [row - 1, row, row + 1].some(nearbyRow =>
      footprintsByRow[nearbyRow]?.some(other => isOverlapping(footprint, other, worldSize)),
    );
    if (!hasOverlap) {
      (footprintsByRow[row] ??= []).push(footprint);
      if (marker.label) {
        labeledMarkers.push(marker);
      }
    }
  }
  return labeledMarkers;
}
