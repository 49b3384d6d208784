import { selectVisibleMarkers } from '../map/markerLayout';
import type { Marker } from '../map/markers';

function buildLabel(text: string, x: number): Marker {
  return { id: text, point: { x, y: 0, level: 1 }, shape: { kind: 'label', text }, accessibilityLabel: text };
}

const neighboringGates = [buildLabel('A1', 0), buildLabel('A2', 20)];

it('hides the later of two labels that would overlap', () => {
  expect(selectVisibleMarkers(neighboringGates, 1, 1).map(marker => marker.id)).toEqual(['A1']);
});

it('shows both labels once the map is zoomed in', () => {
  expect(selectVisibleMarkers(neighboringGates, 3, 1).map(marker => marker.id)).toEqual(['A1', 'A2']);
});
