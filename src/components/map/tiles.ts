import type { Camera, Viewport } from './camera';

export const MAX_TILE_ZOOM = 3;
/** A tile is drawn at most this wide, in dp, unless it is of the highest zoom level. */
export const TILE_SIZE = 512;

export interface Tile {
  /** Unique among the repetitions of the world. */
  key: string;
  imageName: string;
  /** The projected north-west corner and side length. */
  x: number;
  y: number;
  size: number;
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns the tiles that cover the viewport and `margin` dp around it. */
export function listVisibleTiles(camera: Camera, viewport: Viewport, margin = 0): Tile[] {
  const zoom = Math.max(0, Math.min(Math.ceil(Math.log2(camera.worldSize / TILE_SIZE)), MAX_TILE_ZOOM));
  const count = 2 ** zoom;
  const listIndexes = (center: number, length: number) => {
    const halfLength = (length / 2 + margin) / camera.worldSize;
    return listIntegers(Math.floor((center - halfLength) * count), Math.floor((center + halfLength) * count));
  };

  const rows = listIndexes(camera.y, viewport.height).filter(row => row >= 0 && row < count);
  return listIndexes(camera.x, viewport.width).flatMap(column =>
    rows.map(row => ({
      key: `${zoom}_${column}_${row}`,
      imageName: `${zoom}_${((column % count) + count) % count}_${row}`,
      x: column / count,
      y: row / count,
      size: 1 / count,
    })),
  );
}

/** Returns the screen rectangle of `tile`, enlarged so that pixel rounding leaves no seam between tiles. */
export function getTileFrame(tile: Tile, camera: Camera, viewport: Viewport) {
  'worklet';
  const overlap = 0.6;
  return {
    left: viewport.width / 2 + (tile.x - camera.x) * camera.worldSize - overlap / 2,
    top: viewport.height / 2 + (tile.y - camera.y) * camera.worldSize - overlap / 2,
    size: tile.size * camera.worldSize + overlap,
  };
}
