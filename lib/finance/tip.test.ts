import fc from 'fast-check';

import { Decimal, sumDecimals } from '@/lib/number/decimal';

import { calculateTip } from './tip';

function splitBill(billAmount, tipPercent, personCount, isRoundedUp = false) {
  return calculateTip({
    billAmount: new Decimal(billAmount),
    tipPercent: new Decimal(tipPercent),
    personCount,
    isRoundedUp,
  });
}

it('rounds half a cent of tip up', () => {
  expect(splitBill('10.10', 15, 1).tipAmount.toString()).toBe('1.52');
});

it('gives the remaining cents to some of the people', () => {
  const { shares } = splitBill('84.50', 18, 3);
  expect(shares.map(({ personCount, amount }) => [personCount, amount.toString()])).toEqual([
    [2, '33.24'],
    [1, '33.23'],
  ]);
});

it('rounds each share up to a whole amount', () => {
  expect(splitBill('84.50', 18, 3, true).total.toString()).toBe('102');
});

it('returns shares that sum to the total', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e14 }),
      fc.nat(100),
      fc.integer({ min: 1, max: 1000 }),
      fc.boolean(),
      (cents, ...otherInputs) => {
        const { total, shares } = splitBill(`${cents}e-2`, ...otherInputs);
        const shareSum = sumDecimals(
          shares.map(({ amount, personCount }) => amount.times(personCount)),
        );
        expect(shareSum.toString()).toBe(total.toString());
      },
    ),
    { seed: 1 },
  );
});
