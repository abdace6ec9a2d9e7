import { createDisplayFormatter } from '@/lib/number/numberFormatter';
import { createLoan } from '@/tests/createLoan';

import { describeRoundingEffect } from './describeRoundingEffect';
import { calculateRepayment } from './repayment';

it.each([
  ['25000', '7.5', 60, undefined],
  ['100', '0', 600, 'Rounding to cents repays the loan in month 589 instead of 600.'],
  ['1', '0', 600, 'The payment rounds to 0.00, so the last payment is a balloon of 1.00.'],
  [
    '1000',
    '30',
    360,
    'The payment covers only the interest, so the last payment is a balloon of 1,025.00.',
  ],
  [
    '98',
    '0',
    600,
    'Rounding to cents adds up over this term, so the last payment is a balloon of 2.16.',
  ],
])(
  'describes the rounding of %s at %s%% over %i months',
  (principal, rate, termMonths, expected) => {
    const repayment = calculateRepayment(createLoan(principal, rate, termMonths), null);
    const formatter = createDisplayFormatter({ decimals: 6, numberFormat: 'dot' });
    expect(describeRoundingEffect(repayment, formatter)).toBe(expected);
  },
);
