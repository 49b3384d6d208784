import type { Marker } from './markers';

export const ICON_MARKER_SIZE = 24;
// Estimates for bold caption text, in dp.
const CHARACTER_WIDTH = 6.6;
const LABEL_PADDING = 18;
const LABEL_HEIGHT = 23;
export const BESIDE_OFFSET = 14;
const LABEL_GAP = 3;
/** Icons keep a wider distance, so that a row of shops does not hide the floor and the route. */
const ICON_GAP = 8;
/** At a smaller scale an icon would cover a whole concourse. */
const MIN_ICON_DP_PER_METER = 0.7;

/** Returns the marker's box at a scale, by its centre in dp. */
function measureMarker({ point, shape, isBeside }: Marker, dpPerMeter: number, fontScale: number) {
  const isLabel = shape.kind === 'label';
  const width = isLabel
    ? shape.text.length * CHARACTER_WIDTH * fontScale + LABEL_PADDING + LABEL_GAP
    : ICON_MARKER_SIZE + ICON_GAP;
  const height = isLabel ? LABEL_HEIGHT * fontScale + LABEL_GAP : width;
  return {
    x: point.x * dpPerMeter + (isBeside ? BESIDE_OFFSET + width / 2 : 0),
    y: point.y * dpPerMeter,
    width,
    height,
  };
}

/** Markers keep their size at every zoom, so one that would overlap an earlier one is left out. */
export function selectVisibleMarkers(markers: Marker[], dpPerMeter: number, fontScale: number): Marker[] {
  const boxes: ReturnType<typeof measureMarker>[] = [];
  return markers.filter(marker => {
    if (
      marker.shape.kind === 'icon' &&
      marker.target?.type !== 'checkpoint' &&
      dpPerMeter < MIN_ICON_DP_PER_METER
    ) {
      return false;
    }
    const box = measureMarker(marker, dpPerMeter, fontScale);
    const isOverlapping = boxes.some(
      other =>
        Math.abs(box.x - other.x) < (box.width + other.width) / 2 &&
        Math.abs(box.y - other.y) < (box.height + other.height) / 2,
    );
    if (isOverlapping && !marker.isRequired) {
      return false;
    }
    boxes.push(box);
    return true;
  });
}
