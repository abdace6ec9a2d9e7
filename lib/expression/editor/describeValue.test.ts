import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { describeValue } from './describeValue';

const formatter = createDisplayFormatter({ decimals: 4, numberFormat: 'dot' });

it.each([
  ['2+3×', '5'],
  ['2+3×-', '5'],
  ['2×(3+4', '14'],
  ['π', '3.1416'],
])('previews %s as %s', (expression, expected) => {
  expect(describeValue(expression, 'deg', formatter)).toMatchObject({ secondaryText: expected });
});

it.each(['', '12', '-12', '12+', '5÷0', 'sin('])('has no preview for %p', (expression) => {
  expect(describeValue(expression, 'deg', formatter)).toBeNull();
});

it('describes a result without its guard digits', () => {
  expect(describeValue(`[0.${'6'.repeat(49)}7]`, 'deg', formatter)).toEqual({
    roundedText: '0.6667',
    exactText: '0.6666666666666666666666666666666667',
    secondaryText: '2/3',
  });
});
