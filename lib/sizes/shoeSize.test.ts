import { createRange } from '@/lib/createRange';
import { Decimal } from '@/lib/number/decimal';

import { MEN_SHOE_CHART, WOMEN_SHOE_CHART } from './adultShoeCharts';
import { CHILD_SHOE_CHART } from './childShoeChart';
import { convertShoeSize, type ShoeSize } from './shoeSize';

const CHARTS = { men: MEN_SHOE_CHART, women: WOMEN_SHOE_CHART, children: CHILD_SHOE_CHART };

function listSizes({ eu, uk, us }: ShoeSize): number[] {
  return [eu, uk, us].map(Number);
}

it.each([
  ['men', 240, [38, 5.5, 6.5]],
  ['men', 260, [41, 7.5, 8.5]],
  ['men', 270, [42.5, 9, 10]],
  ['women', 280, [44, 10, 12]],
  ['children', 123, [20, 4, 4.5]],
  ['children', 195, [31.5, 13.5, 1]],
  ['children', 200, [32.5, 1, 1.5]],
  ['children', 210, [34, 2, 2.5]],
] as const)(
  'gives %s with %i mm the EU, UK and US sizes %j',
  (chartName, millimeters, expected) => {
    expect(listSizes(CHARTS[chartName].convertFootLength(new Decimal(millimeters)))).toEqual(
      expected,
    );
  },
);

it('rounds the tie at EU 40.25 down', () => {
  expect(MEN_SHOE_CHART.convertFootLength(new Decimal(255)).eu.toNumber()).toBe(40);
});

it("interpolates a child's foot length between two rows", () => {
  expect(listSizes(CHILD_SHOE_CHART.convertFootLength(new Decimal(157)))).toEqual([25.5, 8.5, 9]);
});

it.each([
  ['men', 'uk', 7.5, '260'],
  ['men', 'eu', 42, '266.7'],
  ['children', 'uk', 7.5, '150'],
  ['children', 'uk', 12.5, '188.5'],
  ['children', 'us', 1, '195'],
  ['children', 'uk', 1.75, '207'],
] as const)('gives %s with %s size %d a foot of %s mm', (chartName, system, size, expected) => {
  const { footMillimeters } = convertShoeSize(CHARTS[chartName], system, new Decimal(size));
  expect(footMillimeters.toDecimalPlaces(1).toString()).toBe(expected);
});

describe.each(Object.entries(CHARTS))('the chart for %s', (_, chart) => {
  it.each(['eu', 'uk', 'us'] as const)('returns every %s half size unchanged', (system) => {
    const sizes = chart
      .getSizeRanges(system)
      .flatMap(({ min, max }) =>
        createRange(max.minus(min).toNumber() * 2 + 1).map((index) => min.plus(index / 2)),
      );
    const actual = sizes.map((size) => convertShoeSize(chart, system, size)[system]);
    expect(actual.map(Number)).toEqual(sizes.map(Number));
  });
});
