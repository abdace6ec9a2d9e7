import fc from 'fast-check';

import { createClipboardFormatter } from '@/lib/number/numberFormatter';

import { findZeros } from './findZeros';
import { formatZeros } from './formatGraphText';
import { createGraphFunction } from './graphFunction';
import { parseFunctionText } from './parseFunctionText';
import { sampleFunction } from './sampleFunction';
import { DEFAULT_VIEWPORT, getBounds } from './viewport';

const formatter = createClipboardFormatter({ decimals: 10, numberFormat: 'dot' });

function listZeros(text: string, spanX = 12, centerX = 0): string {
  const viewport = { ...DEFAULT_VIEWPORT, spanX, centerX };
  const { minX, maxX } = getBounds(viewport);
  const graphFunction = createGraphFunction(parseFunctionText(text), 'rad');
  const samples = sampleFunction(graphFunction.evaluateFloat, minX, maxX);
  return formatZeros(findZeros(graphFunction, samples, minX, maxX), viewport, formatter);
}

it.each([
  ['x^2-2', '-1.41421, 1.41421'],
  ['tan x', '-3.14159, 0, 3.14159'],
  ['ln x', '1'],
  ['cos(x)-x', '0.739085'],
  ['x^3-3x^2+3x-1', '1'],
  ['x-sin x', '0'],
  ['e^x-1', '0'],
  ['(x-0.3)^(1/3)', '0.3'],
  ['(x-1)(x-1.001)', '1, 1.001'],
  ['x^2-36', '-6, 6'],
  ['1/x-100', '0.01'],
  ['x ln(x)', '1'],
])('finds where %s crosses the axis', (text, expected) => {
  expect(listZeros(text)).toBe(expected);
});

it.each([
  ['x^2', '0'],
  ['x^100', '0'],
  ['x^2-2.2x+1.21', '1.1'],
  ['(x^2-2)^2', '-1.41421, 1.41421'],
  ['abs(x-0.3)', '0.3'],
  ['sin(x)^2', '-3.14159, 0, 3.14159'],
  ['1+cos x', '-3.14159, 3.14159'],
  ['1-cos x', '0'],
  ['e^x-1-x', '0'],
  ['cos(x)-1+x^2/2', '0'],
  ['x^4-4x^3+6x^2-4x+1', '1'],
])('finds where %s touches the axis', (text, expected) => {
  expect(listZeros(text)).toBe(expected);
});

it.each([
  ['x-π+sin(x)', '3.14159'],
  ['x-π/2+cos(x)', '1.5708'],
  ['3sin(x)-sin(3x)', '-3.14159, 0, 3.14159'],
  ['(x-π)^2-sin(x)^2', '3.14159'],
  ['2(cos(x-1)-1)+(x-1)^2', '1'],
  ['sin(abs(x))-x', '0'],
  ['x^3-3x^2+3x-1.000000000001', '1.0001'],
  ['e^x-1-1e-11', '1E-11'],
])('gives every digit of the zero of %s, around which the terms cancel', (text, expected) => {
  expect(listZeros(text)).toBe(expected);
});

it.each([
  ['(x+1)^6 (x-3)', 'x^7+3x^6-3x^5-25x^4-45x^3-39x^2-17x-3', '-1, 3'],
  ['(3x-2)^7', '2187x^7-10206x^6+20412x^5-22680x^4+15120x^3-6048x^2+1344x-128', '0.666667'],
  [
    '(x+1)^12 x',
    'x^13+12x^12+66x^11+220x^10+495x^9+792x^8+924x^7+792x^6+495x^5+220x^4+66x^3+12x^2+x',
    '-1, 0',
  ],
])('gives every digit of the multiple root of %s when it is expanded', (_, text, expected) => {
  expect(listZeros(text)).toBe(expected);
});

it('finds a multiple root far from the origin', () => {
  expect(listZeros('x^4-400x^3+60000x^2-4000000x+100000000', 300)).toBe('100');
});

it('takes no flat minimum above the axis for a zero', () => {
  expect(listZeros('x^4-400x^3+60000x^2-4000000x+100000000.00001', 300)).toBe('None found');
});

it.each([
  ['√x', '0'],
  ['sqrt(x-0.3)', '0.3'],
  ['sqrt(2-x^2)', '-1.41421, 1.41421'],
  ['acos(x)', '1'],
  ['sqrt(x^3-3x^2+3x-1)', '1'],
  ['sqrt(1-3x+3x^2-x^3)', '1'],
])('finds the zero of %s at the edge of its domain', (text, expected) => {
  expect(listZeros(text)).toBe(expected);
});

it.each([
  ['0', '-6 to 6'],
  ['abs(x)-x', '0 to 6'],
  ['abs(x-1)+abs(x+1)-2', '-1 to 1'],
  ['abs(x-0.1)+abs(x+0.1)-0.2', '-0.1 to 0.1'],
  ['asin(sin(x))-x', '-1.5708 to 1.5708'],
  ['sin(x)^2+cos(x)^2-1', '-6 to 6'],
])('finds the interval on which %s is 0', (text, expected) => {
  expect(listZeros(text)).toBe(expected);
});

it.each([
  '1/x',
  '1/(x-0.3)',
  '1/(x^2-2)',
  '1/cos(x)',
  'abs(x-0.3)/(x-0.3)',
  'x^2/x',
  '(e^x-1)/x',
  '(1-cos(x))/x',
  '(x-1)/(x^2-1)',
  '(x-1)^2/(x^2-1)',
  '(x^2-2x+1)/(x-1)',
  '(9x^2-6x+1)/(3x-1)',
  '(x^2-2x+1)ln(|x-1|/10)',
])('takes no pole, jump or hole of %s for a zero', (text) => {
  expect(listZeros(text)).toBe('None found');
});

it.each(['e^(-x^2)', 'e^(-1/x^2)', 'e^(10x)', 'x^2+1e-20', 'tanh(x)-1'])(
  'takes no tiny value of %s for a zero',
  (text) => {
    expect(listZeros(text, 200)).toBe('None found');
  },
);

it('takes no pole far from the origin for a zero', () => {
  expect(listZeros('1/cos(100x)', 6000)).toBe('None found');
});

it('does not list more than 12 zeros', () => {
  expect(listZeros('sin(10x)')).toBe('More than 12. Zoom in to list them.');
});

it('shows more digits in a narrow view far from the origin', () => {
  expect(listZeros('(x-1000.001)(x-1000.002)', 0.01, 1000)).toBe('1000.001, 1000.002');
});

it('finds a touching zero and ignores a pole in any view that contains them', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -300, max: 300 }),
      fc.double({ min: 10, max: 40, noNaN: true }),
      (hundredths, spanX) => {
        expect(listZeros(`(x-(${hundredths / 100}))^2/(x-4.5)`, spanX)).toBe(
          String(hundredths / 100),
        );
      },
    ),
    { seed: 1 },
  );
});
