import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { formatAmount } from './formatCurrency';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

it.each([
  ['1234.5', 'USD', '1,234.50'],
  ['1.005', 'USD', '1.01'],
  ['1234.5', 'JPY', '1,235'],
  ['1.23456', 'KWD', '1.235'],
  ['0.02421835', 'XAU', '0.024218'],
  ['0', 'USD', '0.00'],
  ['0.0063501', 'USD', '0.00635'],
  ['0.00000072727', 'USD', '7.27E−7'],
  ['0.4', 'JPY', '0.4'],
])('formats %s %s as %s', (amount, code, expected) => {
  expect(formatAmount(new Decimal(amount), code, formatter)).toBe(expected);
});
