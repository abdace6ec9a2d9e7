import { Decimal } from '@/lib/number/decimal';
import { createLoan } from '@/tests/createLoan';

import { calculateAprPercent } from './apr';
import { calculateRepayment } from './repayment';

it.each([
  ['25000', '7.5', 60, '500', '8.35541381605'],
  ['10000', '0', 10, '100', '2.19782426658'],
  ['1000', '12', 1, '10', '24.2424242424'],
  ['100', '0', 600, '1', '0.0410050247513'],
  ['1', '0', 600, '0.99', '9.24577696333'],
  ['25000', '7.5', 60, '24999.99', '60114000.0000'],
  ['1e12', '0', 600, '0.01', '3.99334442596e-14'],
])(
  'finds the APR of %s at %s%% over %i months with fees of %s',
  (principal, rate, termMonths, fees, expected) => {
    const repayment = calculateRepayment(createLoan(principal, rate, termMonths), null);
    expect(calculateAprPercent(repayment, new Decimal(fees)).toPrecision(12)).toBe(expected);
  },
);

it('ignores an extra payment', () => {
  const repayment = calculateRepayment(createLoan('25000', '7.5', 60), new Decimal(200));
  expect(calculateAprPercent(repayment, new Decimal(500)).toFixed(3)).toBe('8.355');
});
