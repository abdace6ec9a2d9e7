import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { formatDrawingLabel, getVariable, listFormulas, listSteps } from './describeFigure';
import { formatter, getShape, solveTexts } from './fixtures';
import { rectangle, square } from './plane/rectangle';
import { cube, CUBE_VARIANTS } from './solids/cube';
import { sideSideSide, TRIANGLE_CASES } from './triangle/triangleCases';
import { LITER, QUANTITIES, getWorkingUnits } from './units';

describe('units', () => {
  it('converts the inputs to the unit of the first one', () => {
    const [figure] = solveTexts(rectangle, ['2 ft', '6 in']);
    expect(listSteps(figure, formatter).slice(0, 2)).toEqual([
      'Width = 6 in = 0.5 ft',
      'Area = 2 × 0.5 = 1 ft²',
    ]);
  });

  it('converts a result to the selected unit', () => {
    const [figure] = solveTexts(cube, ['20'], { volume: LITER });
    expect(listSteps(figure, formatter)[0]).toBe('Volume = 20³ = 8,000 cm³ = 8 L');
  });

  it('returns centimeters for a volume in liters', () => {
    const [figure] = solveTexts(getShape(CUBE_VARIANTS, 'from-volume'), ['1 L']);
    expect(listSteps(figure, formatter)[1]).toBe('Edge = ³√1,000 = 10 cm');
  });

  it('returns radians when the first angle is in radians', () => {
    const [figure] = solveTexts(getShape(TRIANGLE_CASES, 'asa'), ['1 rad', '90', '1']);
    expect(getVariable(figure, 'C').amount.value.toFixed(10)).toBe('0.5707963268');
  });

  it('rejects a degenerate triangle whose conversion does not terminate', () => {
    expect(() => solveTexts(sideSideSide, ['1 yd', '1 ft', '2 ft'])).toThrow('shorter than');
  });

  it('has working units for every offered unit', () => {
    const { length, area, volume } = QUANTITIES;
    expect(() =>
      [...length.units, ...area.units, ...volume.units].map(getWorkingUnits),
    ).not.toThrow();
  });
});

describe('text', () => {
  it('writes the formulas with symbols', () => {
    expect(listFormulas(solveTexts(square, ['5'])[0])).toEqual([
      'A = a²',
      'P = 4 × a',
      'd = a × √2',
    ]);
  });

  it('writes steps in the comma format', () => {
    const commaFormatter = createDisplayFormatter({ decimals: 2, numberFormat: 'comma' });
    expect(listSteps(solveTexts(square, ['1.5'])[0], commaFormatter)[2]).toBe(
      'Diagonal = 1,5 × √2 ≈ 2,12132 cm',
    );
  });

  it('keeps the digits of a converted input at 0 decimals', () => {
    const integerFormatter = createDisplayFormatter({ decimals: 0, numberFormat: 'dot' });
    const [figure] = solveTexts(rectangle, ['4 m', '35.5 cm']);
    expect(listSteps(figure, integerFormatter)[1]).toBe('Area = 4 × 0.355 = 1.42 m²');
  });

  it('rounds an input that does not terminate', () => {
    const [figure] = solveTexts(square, [`0.${'3'.repeat(50)}`]);
    expect(listSteps(figure, formatter)[0]).toBe('Area = 0.3333333333² ≈ 0.1111111111 cm²');
  });

  it.each([
    ['5', 'a = 5 cm'],
    ['1.23456', 'a ≈ 1.235 cm'],
    ['1.234e-100', 'a'],
  ])('labels a side of %s as "%s"', (sideText, expected) => {
    expect(formatDrawingLabel(solveTexts(square, [sideText])[0], 'a', formatter)).toBe(expected);
  });
});
