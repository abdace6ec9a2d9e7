import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { createAxis } from './createAxis';

const formatter = createDisplayFormatter({ decimals: 0, numberFormat: 'dot' });

it.each([
  ['abbreviates thousands', [0, 25000], {}, ['0', '5k', '10k', '15k', '20k', '25k']],
  ['keeps close ticks apart', [1001, 1004], {}, ['1,001', '1,002', '1,003', '1,004']],
  ['writes huge ticks with an exponent', [0, 3e18], {}, ['0', '1E18', '2E18', '3E18']],
  ['leaves out fractional ticks of an integer axis', [0, 2], { isInteger: true }, ['0', '1', '2']],
  [
    'labels the decades of a logarithmic axis',
    [10, 10000],
    { isLogarithmic: true },
    ['10', '100', '1k', '10k'],
  ],
  [
    'uses SI prefixes on a logarithmic axis',
    [1e8, 1e10],
    { isLogarithmic: true },
    ['100M', '1G', '10G'],
  ],
  [
    'keeps close ticks apart near 1E15',
    [1e15, 1e15 + 2],
    { isInteger: true },
    ['1E15', '1.000000000000001E15', '1.000000000000002E15'],
  ],
  ['widens a single value', [4, 4], {}, ['2', '3', '4', '5', '6']],
  ['ignores values that are not finite', [0, NaN, 3, Infinity], {}, ['0', '1', '2', '3']],
])('%s', (_description, values, options, expected) => {
  const { ticks } = createAxis(values, { range: [0, 100], ...options }, formatter);
  expect(ticks.map(({ label }) => label)).toEqual(expected);
});
