import fc from 'fast-check';

import { Decimal, type DecimalValue } from '@/lib/number/decimal';

import { summarizeValues } from './summarizeValues';

function summarizeList(values: DecimalValue[]) {
  return summarizeValues(values.map((value) => new Decimal(value)));
}

const EXAMPLE = [9, 2, 4, 5, 4, 7, 4, 5];

it.each([
  ['sum', '40'],
  ['mean', '5'],
  ['min', '2'],
  ['firstQuartile', '4'],
  ['median', '4.5'],
  ['thirdQuartile', '5.5'],
  ['max', '9'],
  ['range', '7'],
  ['interquartileRange', '1.5'],
] as const)('returns the %s of unsorted values', (name, expected) => {
  expect(summarizeList(EXAMPLE)[name].toString()).toBe(expected);
});

it('interpolates a quartile between negative decimals', () => {
  expect(summarizeList(['-0.5', '-3', '10', '0.25']).firstQuartile.toString()).toBe('-1.125');
});

it('keeps a tiny value between huge values that cancel', () => {
  expect(summarizeList(['1e100', '1e-100', '-1e100']).sum.toString()).toBe('1e-100');
});

it.each(['sum', 'mean', 'firstQuartile'] as const)(
  'returns a %s of exactly 0 for fractions that cancel',
  (name) => {
    const third = Decimal.div(1, 3);
    expect(summarizeList([third, third, third, -1])[name].toString()).toBe('0');
  },
);

it('refuses a value with more than 150 decimals', () => {
  expect(() => summarizeList([`0.${'1'.repeat(151)}`])).toThrow('at most 150 decimals');
});

describe('deviation', () => {
  it('divides by n for a population', () => {
    expect(summarizeList(EXAMPLE).population.standardDeviation.toString()).toBe('2');
  });

  it('divides by n − 1 for a sample', () => {
    expect(summarizeList(EXAMPLE).sample?.standardDeviation.toFixed(10)).toBe('2.1380899353');
  });

  it('is exact for values with a large offset', () => {
    expect(summarizeList([1e15 + 1, 1e15 + 2, 1e15 + 3]).sample?.standardDeviation.toString()).toBe(
      '1',
    );
  });

  it('is 0 for equal values', () => {
    expect(summarizeList([0.1, 0.1, 0.1]).sample?.standardDeviation.toString()).toBe('0');
  });

  it('is null for a sample of one value', () => {
    expect(summarizeList([7]).sample).toBeNull();
  });
});

it.each([
  { values: EXAMPLE, expected: ['4'] },
  { values: ['3', '1', '3.0', '2', '1'], expected: ['1', '3'] },
  { values: [1, 2, 3], expected: [] },
  { values: [7], expected: ['7'] },
])('finds the modes $expected in $values', ({ values, expected }) => {
  expect(summarizeList(values).modes.map(String)).toEqual(expected);
});

describe('histogram', () => {
  it.each([
    { values: EXAMPLE, expected: ['2 to 4: 1', '4 to 6: 5', '6 to 8: 1', '8 to 10: 1'] },
    { values: [0.1, 0.3, 0.3], expected: ['0.1 to 0.2: 1', '0.2 to 0.3: 0', '0.3 to 0.4: 2'] },
    { values: [-7, -5, 4], expected: ['-10 to -5: 1', '-5 to 0: 1', '0 to 5: 1'] },
    { values: [5, 5], expected: ['5 to 6: 2'] },
  ])('puts $values in bins that include their lower edge', ({ values, expected }) => {
    const { bins } = summarizeList(values);
    expect(bins.map(({ start, end, count }) => `${start} to ${end}: ${count}`)).toEqual(expected);
  });

  it('counts every value once', () => {
    fc.assert(
      fc.property(fc.array(fc.integer(), { minLength: 1 }), (integers) => {
        const { bins } = summarizeList(integers.map((integer) => `${integer}e-3`));
        expect(bins.reduce((total, { count }) => total + count, 0)).toBe(integers.length);
      }),
      { seed: 1 },
    );
  });
});
