import { CHARACTER_SETS } from './characterSets';
import { calculatePasswordStrength } from './passwordStrength';

const ALL_SETS = Object.values(CHARACTER_SETS);

it.each([
  [4, [CHARACTER_SETS.digits], '10000'],
  [2, ['ab', '1'], '4'],
  [4, ALL_SETS, '4542720'],
  [16, ALL_SETS, '15522671075144980310555759738880'],
])(
  'counts only the passwords of length %i that have each of %j',
  (length, characterSets, expected) => {
    expect(calculatePasswordStrength({ length, characterSets }).passwordCount.toFixed()).toBe(
      expected,
    );
  },
);

it.each([
  [4, 22.1, 'Weak'],
  [8, 50.9, 'Fair'],
  [12, 77.4, 'Strong'],
  [16, 103.6, 'Very strong'],
  [128, 831.0, 'Very strong'],
])('rates %i characters of all sets as %d bits, %s', (length, entropyBits, bandName) => {
  expect(calculatePasswordStrength({ length, characterSets: ALL_SETS })).toMatchObject({
    entropyBits,
    bandName,
  });
});
