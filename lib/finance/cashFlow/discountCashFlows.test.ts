import { Decimal } from '@/lib/number/decimal';

import { discountCashFlows } from './discountCashFlows';
import { convertToFixedPoint } from './fixedPoint';

function discountFlows(flows, ratePercent) {
  return discountCashFlows(
    convertToFixedPoint(flows.map((flow) => new Decimal(flow))),
    new Decimal(ratePercent),
  );
}

it.each([
  [10, '1307.29'],
  [0, '4000.00'],
  [-50, '67200.00'],
])('returns the NPV at %d percent', (ratePercent, expected) => {
  expect(discountFlows([-10000, 3000, 4200, 6800], ratePercent).netPresentValue.toFixed(2)).toBe(
    expected,
  );
});

it.each([
  ['a balance that grows without limit', [-500, ...Array(9999).fill(100)], 10, '500.00'],
  ['a balance that decays to 0', [-500, ...Array(9999).fill(0)], -99, '-500.00'],
])('returns the NPV of 10,000 flows with %s', (_, flows, ratePercent, expected) => {
  expect(discountFlows(flows, ratePercent).netPresentValue.toFixed(2)).toBe(expected);
});

it.each([
  ['within a period', [-10000, 3000, 4200, 6800], 10, '2.7441'],
  ['exactly at the last flow', [-100, 0, 121], 10, '2.0000'],
  ['after the last deficit', [-100, 200, -150, 100], 0, '2.5000'],
  ['with thirds that sum to the cost', [-1, ...Array(3).fill(Decimal.div(1, 3))], 0, '3.0000'],
  ['at the maturity of a long bond', [-1000, ...Array(9998).fill(100), 1100], 10, '9999.0000'],
  ['at once without a deficit', [100, -50], 0, '0.0000'],
])('pays back %s', (_, flows, ratePercent, expected) => {
  expect(discountFlows(flows, ratePercent).paybackPeriods.toFixed(4)).toBe(expected);
});

it('has no payback when the total ends below 0', () => {
  expect(discountFlows([-100, 105], 10).paybackPeriods).toBeNull();
});
