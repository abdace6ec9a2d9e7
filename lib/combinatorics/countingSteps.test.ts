import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { buildCombinationSteps, buildFactorialSteps, buildPermutationSteps } from './countingSteps';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

it.each([
  [52, 50, false, '= 1,326', 'Cancel 50! from top and bottom:\n(52 × 51) ÷ (2 × 1) = 1,326'],
  [5, 1, false, '= 5', 'Cancel 4! from top and bottom:\n5 ÷ 1 = 5'],
  [3, 4, true, '= 15', 'Cancel 4! from top and bottom:\n(6 × 5) ÷ (2 × 1) = 15'],
])(
  'cancels the larger factorial for n %i, r %i, repetition %s',
  (itemCount, chosenCount, allowsRepetition, equality, expected) => {
    const selection = { itemCount, chosenCount, allowsRepetition };
    expect(buildCombinationSteps(selection, equality, formatter)).toContain(expected);
  },
);

it('writes a permutation as a falling product', () => {
  const selection = { itemCount: 10, chosenCount: 3, allowsRepetition: false };
  expect(buildPermutationSteps(selection, '= 720', formatter)).toEqual([
    'Put in the values:\n10! ÷ 7!',
    'Cancel 7! from top and bottom:\n10 × 9 × 8 = 720',
  ]);
});

it('writes a permutation with repetition as a power', () => {
  const selection = { itemCount: 10, chosenCount: 3, allowsRepetition: true };
  expect(buildPermutationSteps(selection, '= 1,000', formatter)).toEqual([
    'Every choice is out of all 10:\n10³ = 1,000',
  ]);
});

it.each([
  [0, '= 1', '0! = 1'],
  [7, '= 5,040', '7! = 7 × 6 × 5 × … × 1 = 5,040'],
])('writes out %i!', (value, equality, expected) => {
  expect(buildFactorialSteps(value, equality, formatter)).toEqual([expected]);
});
