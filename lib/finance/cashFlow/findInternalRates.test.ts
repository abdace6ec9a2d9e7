import { Decimal } from '@/lib/number/decimal';

import { summarizeCashFlows } from './summarizeCashFlows';

function searchRates(flows) {
  return summarizeCashFlows(flows.map((flow) => new Decimal(flow))).internalRates;
}

function findRates(flows) {
  return searchRates(flows).ratePercents.map((percent) => percent.toFixed());
}

it.each([
  ['an ordinary rate', [-10000, 3000, 4200, 6800], ['16.34']],
  ['a rate of 0', [-0.3, 0.1, 0.2], ['0']],
  ['a negative rate', [-1000, 1], ['-99.9']],
  ['a rate with more digits than a float', [-0.03, 1e12], ['3333333333333233.33']],
  [
    'a rate from the smallest and the largest flow',
    [-1e-100, ...Array(111).fill(0), 1e12],
    ['900'],
  ],
  ['a rate on a rounding tie', [-100000, 112345], ['12.35']],
  ['a rate between zero flows', [0, 0, -100, 0, 121, 0], ['10']],
  ['two rates', [-100, 230, -132], ['10', '20']],
  ['two close rates', [-100000, 220010, -121011], ['10', '10.01']],
  ['three rates', [-1, 6, -11, 6], ['0', '100', '200']],
  ['three close rates', [-1e8, 330030000, -363066002, 133136302.2], ['10', '10.01', '10.02']],
  ['two rates that agree in 4 digits', [-1e6, 2200010, -1210011], ['10', '10.001']],
  ['two rates near -100%', [-1e10, 3e5, -2], ['-99.999', '-99.998']],
  ['two very high rates', [-1, 3e5, -2e10], ['9999900', '19999900']],
  ['a double root at a rate of 0', [-1, 2, -1], ['0']],
  ['a double root', [-100, 220, -121], ['10']],
  ['a triple root', [-1000, 3300, -3630, 1331], ['10']],
  ['no rate without a sign change', [100, 200], []],
  ['no rate for zeros', [0, 0], []],
  ['no rate when the NPV misses 0 by a cent', [-4e11, 8e11, '-400000000000.01'], []],
])('finds %s', (_, flows, expected) => {
  expect(findRates(flows)).toEqual(expected);
});

it('finds the rate of 10,000 flows', () => {
  expect(findRates([-1000, ...Array(9999).fill(100)])).toEqual(['10']);
});

it('finds both rates of 10,000 flows that end with a cost', () => {
  expect(findRates([-1000, ...Array(9998).fill(100), -400])).toEqual(['-20', '10']);
});

it('proves that 10,000 flows of alternating sign have one rate', () => {
  const { ratePercents, isComplete } = searchRates(Array(5000).fill([-100, 110]).flat());
  expect([ratePercents.join(), isComplete]).toEqual(['10', true]);
});

it('reports an incomplete search when the flows cancel over a wide range of rates', () => {
  expect(searchRates(Array(200).fill([1, -6, 15, -20, 15, -6, 1]).flat()).isComplete).toBe(false);
});
