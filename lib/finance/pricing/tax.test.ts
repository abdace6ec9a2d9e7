import fc from 'fast-check';

import { Decimal } from '@/lib/number/decimal';

import { calculateTax, findTaxRate } from './tax';

it.each([
  ['59.99', '8.25', 'net', ['59.99', '4.95', '64.94']],
  ['250', '20', 'net', ['250', '50', '300']],
  ['2.9', '5', 'net', ['2.9', '0.15', '3.05']],
  ['10', '0', 'net', ['10', '0', '10']],
  ['100', '19', 'gross', ['84.03', '15.97', '100']],
  ['9.99', '20', 'gross', ['8.33', '1.66', '9.99']],
  ['10', '0', 'gross', ['10', '0', '10']],
  ['1e12', '20', 'gross', ['833333333333.33', '166666666666.67', '1000000000000']],
] as const)('splits %s at %s percent as a %s amount', (amount, rate, basis, expected) => {
  const { net, tax, gross } = calculateTax(new Decimal(amount), new Decimal(rate), basis);
  expect([net, tax, gross].map(String)).toEqual(expected);
});

it.each(['net', 'gross'] as const)(
  'keeps net + tax = gross in whole cents from a %s amount',
  (basis) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e14 }), fc.nat(100_000), (cents, rateThousandths) => {
        const { net, tax, gross } = calculateTax(
          Decimal.div(cents, 100),
          Decimal.div(rateThousandths, 1000),
          basis,
        );
        expect(Decimal.add(net.toFixed(2), tax.toFixed(2)).toFixed()).toBe(gross.toFixed());
      }),
      { seed: 1, numRuns: 1000 },
    );
  },
);

it.each([
  [200, 217.75, '8.875'],
  [50, 50, '0'],
])('finds the rate from %d to %d', (net, gross, expected) => {
  expect(findTaxRate(new Decimal(net), new Decimal(gross)).ratePercent.toString()).toBe(expected);
});

it('rejects a gross amount below the net amount', () => {
  expect(() => findTaxRate(new Decimal(10), new Decimal(9))).toThrow('cannot be below the price');
});
