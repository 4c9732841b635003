export const TILE_GAP = 8;

/** `large` and `regular` tiles show everything. `compact` and `narrow` ones drop the grades, and `tiny` ones also the line of detail. */
export type Density = 'large' | 'regular' | 'compact' | 'narrow' | 'tiny';

export interface GridLayout {
  density: Density;
  columns: number;
  tileHeight: number;
}

const SHAPES = {
  large: { minWidth: 200, minHeight: 156, maxHeight: 184 },
  regular: { minWidth: 164, minHeight: 116, maxHeight: 144 },
  compact: { minWidth: 150, minHeight: 76, maxHeight: 104 },
  narrow: { minWidth: 100, minHeight: 84, maxHeight: 104 },
  tiny: { minWidth: 80, minHeight: 56, maxHeight: 76 },
};

/** The richest tiles with which every pump is in view at once. If not even the smallest fit, the grid scrolls. */
export function gridLayout(count: number, room: { width: number; height: number }): GridLayout {
  const arrange = (density: Density): GridLayout & { fits: boolean } => {
    const { minWidth, minHeight, maxHeight } = SHAPES[density];
    const across = Math.max(1, Math.floor((room.width + TILE_GAP) / (minWidth + TILE_GAP)));
    const rows = Math.ceil(count / across);
    const height = Math.floor((room.height + TILE_GAP) / rows) - TILE_GAP;
    return {
      density,
      columns: Math.ceil(count / rows),
      tileHeight: Math.max(minHeight, Math.min(maxHeight, height)),
      fits: height >= minHeight && across > 1,
    };
  };
  return (['large', 'regular', 'compact', 'narrow'] as const).map(arrange).find(({ fits }) => fits) ?? arrange('tiny');
}
