import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { formatLineEquation } from './formatLineEquation';
import { assertPaired, fitLine, predictY } from './regression';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

function fitPoints(xValues: number[], yValues: number[]) {
  const createDecimal = (value: number) => new Decimal(value);
  return fitLine(xValues.map(createDecimal), yValues.map(createDecimal));
}

it.each([
  [[1, 2, 3, 4, 5], [2, 4, 5, 4, 5], 'y = 0.6x + 2.2'],
  [[0.1, 0.25], [-3, -6], 'y = −20x − 1'],
  [[1, 2], [-1, -2], 'y = −x'],
  [[3, 6, 12], [1, 2, 4], 'y = 0.3333333333x'],
  [[1, 2, 3], [4, 4, 4], 'y = 4'],
  [[1e15 + 1, 1e15 + 2, 1e15 + 4], [1, 2, 4], 'y = x − 1,000,000,000,000,000'],
])('fits x %j and y %j with %s', (xValues, yValues, expected) => {
  expect(formatLineEquation(fitPoints(xValues, yValues), formatter)).toBe(expected);
});

it('returns a negative correlation for falling data', () => {
  expect(fitPoints([1, 2, 3], [3, 1, 2]).correlation?.toString()).toBe('-0.5');
});

it('returns no correlation for horizontal data', () => {
  expect(fitPoints([1, 2], [4, 4]).correlation).toBeNull();
});

it('returns a slope of exactly 0 for uncorrelated fractions', () => {
  const xValues = [1, 2, 3].map((numerator) => Decimal.div(numerator, 3));
  const yValues = [1, 5, 1].map((value) => new Decimal(value));
  expect(fitLine(xValues, yValues).slope.toString()).toBe('0');
});

it('names the lengths of unequal lists, with grouping', () => {
  expect(() => assertPaired(1200, 1, formatter)).toThrow('1,200 x values but 1 y value.');
});

it('predicts exactly 0 at the root of a line with a repeating slope', () => {
  expect(predictY(fitPoints([4, 7], [1, 2]), new Decimal(1)).toString()).toBe('0');
});

it.each([
  [[1], [1], 'at least 2 points'],
  [[3, 3], [1, 2], 'the line is vertical'],
])('refuses x %j with y %j', (xValues, yValues, expected) => {
  expect(() => fitPoints(xValues, yValues)).toThrow(expected);
});
