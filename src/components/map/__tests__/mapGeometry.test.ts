import { clampCamera, fitCamera, getScreenPoint, zoomCamera } from '../camera';
import { findDestinationPhoto } from '../destinationPhotos';
import { listGreatCirclePoints, projectCoordinates, projectLine } from '../geometry';
import { selectLabeledMarkers, type MapMarker } from '../labels';
import { listVisibleTiles } from '../tiles';

const viewport = { width: 390, height: 300 };
const sanFrancisco = { lat: 37.62, lon: -122.37 };
const hongKong = { lat: 22.31, lon: 113.91 };
const paris: MapMarker = { id: 'PAR', label: '$442', position: { lat: 48.86, lon: 2.35 } };
const brussels: MapMarker = { id: 'BRU', label: '$460', position: { lat: 50.9, lon: 4.48 } };

function listLabeledIds(markers: MapMarker[], worldSize: number) {
  return selectLabeledMarkers(markers, worldSize, 1).map(marker => marker.id);
}

describe('great circles', () => {
  it('draws San Francisco to Hong Kong as one line that always heads west', () => {
    const points = projectLine(listGreatCirclePoints(sanFrancisco, hongKong));
    const steps = points.slice(1).map((point, index) => point.x - points[index].x);

    expect(Math.max(...steps)).toBeLessThan(0);
    expect(Math.min(...steps)).toBeGreaterThan(-0.02);
  });

  it('passes the Aleutian Islands between San Francisco and Hong Kong', () => {
    const latitudes = listGreatCirclePoints(sanFrancisco, hongKong).map(point => point.lat);

    expect(Math.max(...latitudes)).toBeCloseTo(51.8, 0);
  });

  it('stays in place between equal positions', () => {
    expect(listGreatCirclePoints(hongKong, hongKong)).toEqual([hongKong, hongKong]);
  });
});

describe('camera', () => {
  it('frames positions on both sides of the antimeridian across the Pacific', () => {
    const camera = fitCamera([sanFrancisco, hongKong], viewport);

    expect(getScreenPoint(projectCoordinates(hongKong), camera, viewport).x).toBeCloseTo(36);
    expect(getScreenPoint(projectCoordinates(sanFrancisco), camera, viewport).x).toBeCloseTo(354);
  });

  it('centres a worldwide focus on its first position', () => {
    const focus = [-90, -150, -30, 30, 90, 150].map(lon => ({ lat: 0, lon }));

    expect(fitCamera(focus, viewport).x).toBe(0.25);
  });

  it('frames a single position at a finite scale', () => {
    expect(fitCamera([hongKong], viewport).worldSize).toBeCloseTo(5800);
  });

  it('keeps the position under the anchor in place while zooming', () => {
    const camera = zoomCamera(
      { x: 0.5, y: 0.5, worldSize: 1000 },
      2,
      { x: 295, y: 50 },
      viewport,
      clampCamera,
    );
    const screenPoint = getScreenPoint({ x: 0.6, y: 0.4 }, camera, viewport);

    expect(screenPoint).toEqual({ x: expect.closeTo(295), y: expect.closeTo(50) });
  });

  it('does not zoom out past the width of the world', () => {
    expect(
      zoomCamera({ x: 0.5, y: 0.5, worldSize: 500 }, 0.1, { x: 0, y: 0 }, viewport, clampCamera).worldSize,
    ).toBe(390);
  });
});

describe('tiles', () => {
  it('repeats the world at the antimeridian', () => {
    const tiles = listVisibleTiles({ x: 0, y: 0.375, worldSize: 2048 }, viewport);

    expect(tiles.map(tile => tile.imageName)).toEqual(['2_3_1', '2_0_1']);
  });
});

describe('labels', () => {
  it('hides the later of two overlapping labels', () => {
    expect(listLabeledIds([paris, brussels], 1000)).toEqual(['PAR']);
  });

  it('shows both labels once there is room', () => {
    expect(listLabeledIds([paris, brussels], 8000)).toEqual(['PAR', 'BRU']);
  });

  it('prefers the selected label', () => {
    expect(listLabeledIds([paris, { ...brussels, isSelected: true }], 1000)).toEqual(['BRU']);
  });

  it('detects an overlap across the antimeridian', () => {
    const west = { id: 'west', label: '$900', position: { lat: -17, lon: 179 } };
    const east = { id: 'east', label: '$950', position: { lat: -17, lon: -179 } };

    expect(listLabeledIds([west, east], 1000)).toEqual(['west']);
  });
});

describe('destination photos', () => {
  it('finds the photo of a city from its airport', () => {
    expect(findDestinationPhoto({ city: 'Rome', lat: 41.8, lon: 12.25 })).toBeDefined();
  });

  it('has no photo for a namesake', () => {
    expect(findDestinationPhoto({ city: 'Rome', lat: 34.35, lon: -85.16 })).toBeUndefined();
  });
});
