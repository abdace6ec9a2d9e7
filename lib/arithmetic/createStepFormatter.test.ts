import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { createStepFormatter } from './createStepFormatter';

const formatter = createStepFormatter(createDisplayFormatter({ decimals: 0, numberFormat: 'dot' }));

it.each([
  [1, 1024, '0.0009765625'],
  [2, 3, '0.666667'],
  [1, 700000, '0.00000142857'],
])('formats %d ÷ %d as %s when the decimals option is 0', (dividend, divisor, expected) => {
  expect(formatter.formatNumber(Decimal.div(dividend, divisor))).toBe(expected);
});
