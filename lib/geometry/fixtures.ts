import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import type { Shape } from './shape';
import { solveShape, type Figure } from './solveShape';
import { QUANTITIES, type UnitSet } from './units';

const DEFAULT_SYMBOLS = ['cm', 'cm²', 'cm³', '°'];

export const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

export function getShape(shapes: Shape[], shapeId: string): Shape {
  const shape = shapes.find(({ id }) => id === shapeId);
  if (!shape) throw new RangeError(`No shape has the id "${shapeId}"`);
  return shape;
}

/** `texts` holds a number for each input, optionally with a unit symbol, as in "3 ft". */
export function solveTexts(
  shape: Shape,
  texts: string[],
  selectedUnits: Partial<UnitSet> = {},
): Figure[] {
  const amounts = Object.entries(shape.inputs).map(([name, { kind }], index) => {
    const [number, unitSymbol] = texts[index].split(' ');
    const symbols = unitSymbol ? [unitSymbol] : DEFAULT_SYMBOLS;
    const units = kind === 'count' ? [] : QUANTITIES[kind].units;
    return [
      name,
      { value: new Decimal(number), unit: units.find(({ symbol }) => symbols.includes(symbol)) },
    ];
  });
  return solveShape(shape, Object.fromEntries(amounts), selectedUnits, formatter);
}
