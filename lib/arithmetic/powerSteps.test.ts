import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';
import { parseFieldFraction } from '@/lib/rational/fraction';

import { describePowerSteps } from './powerSteps';

const formatter = createDisplayFormatter({ decimals: 4, numberFormat: 'dot' });

it.each([
  [
    '-2',
    '-2',
    '0.25',
    [
      'Write as a reciprocal:\n(−2)^(−2) = 1 ÷ (−2)²',
      'Write as a product:\n(−2)² = (−2) × (−2)',
      '(−2)^(−2) = 0.25',
    ],
  ],
  ['8', '2/3', '4', ['Write as a root:\n8^(2/3) = (³√8)²', '8^(2/3) = 4']],
  ['2', '1/2', '1.41421356', ['Write as a root:\n2^0.5 = √2', '2^0.5 ≈ 1.4142']],
  ['1e21', '11', '1e231', ['(1E21)¹¹ = 1E231']],
])('describes %s to the power %s', (baseText, exponentText, powerText, expected) => {
  const [base, exponent] = [baseText, exponentText].map(parseFieldFraction);
  const power = new Decimal(powerText);
  expect(describePowerSteps({ base, exponent, power }, formatter)).toEqual(expected);
});
