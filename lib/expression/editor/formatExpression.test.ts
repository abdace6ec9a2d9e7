import { createDisplaySegments, formatExpression } from './formatExpression';

const OPTIONS = { decimals: 4, numberFormat: 'dot' } as const;

it.each([
  ['1234567.12345-1000', '1,234,567.12345−1,000'],
  ['1200.', '1,200.'],
  ['1.500', '1.500'],
  ['.12345', '.12345'],
  ['0005', '0005'],
  ['1E-1000', '1E−1000'],
  ['[1234.56789]+1', '1,234.5679+1'],
  ['[-3]+1', '−3+1'],
  ['[-3]^2', '(−3)^2'],
  ['5-[-1.5E-30]', '5−(−1.5E−30)'],
  ['abs([-3])', 'abs(−3)'],
  ['2[7]', '2×7'],
  ['[7]2', '7×2'],
  ['2e-3', '2×e−3'],
  ['2π(1+2)', '2π(1+2)'],
])('formats %s as %s', (expression, expected) => {
  expect(formatExpression(expression, OPTIONS)).toBe(expected);
});

it('follows the comma format', () => {
  expect(formatExpression('1234.5+[0.25]', { ...OPTIONS, numberFormat: 'comma' })).toBe(
    '1.234,5+0,25',
  );
});

it('gives a function name one segment and a group separator none', () => {
  expect(createDisplaySegments('ln(1234', OPTIONS)).toEqual([
    { text: 'ln(', startIndex: 0, endIndex: 3 },
    { text: '1,', startIndex: 3, endIndex: 4 },
    { text: '2', startIndex: 4, endIndex: 5 },
    { text: '3', startIndex: 5, endIndex: 6 },
    { text: '4', startIndex: 6, endIndex: 7 },
  ]);
});
