export type UnitKind = 'length' | 'area' | 'volume' | 'angle';

/** A property of a shape. `symbol` names it in formulas and drawings, and is unique within a shape. */
export type Measure = { label: string; symbol: string; kind: UnitKind | 'count' };

export function defineMeasure(
  label: string,
  symbol: string,
  kind: Measure['kind'] = 'length',
): Measure {
  return { label, symbol, kind };
}

export const AREA = defineMeasure('Area', 'A', 'area');
export const BASE = defineMeasure('Base', 'b');
export const BASE_AREA = defineMeasure('Base area', 'B', 'area');
export const CIRCUMFERENCE = defineMeasure('Circumference', 'C');
export const DIAGONAL = defineMeasure('Diagonal', 'd');
export const DIAMETER = defineMeasure('Diameter', 'd');
export const HEIGHT = defineMeasure('Height', 'h');
export const LATERAL_AREA = defineMeasure('Lateral area', 'L', 'area');
export const LENGTH = defineMeasure('Length', 'l');
export const PERIMETER = defineMeasure('Perimeter', 'P');
export const RADIUS = defineMeasure('Radius', 'r');
export const SIDE = defineMeasure('Side', 'a');
export const SIDE_COUNT = defineMeasure('Number of sides', 'n', 'count');
export const SLANT_HEIGHT = defineMeasure('Slant height', 's');
export const SPACE_DIAGONAL = defineMeasure('Space diagonal', 'd');
export const SURFACE_AREA = defineMeasure('Surface area', 'S', 'area');
export const VOLUME = defineMeasure('Volume', 'V', 'volume');
export const WIDTH = defineMeasure('Width', 'w');
