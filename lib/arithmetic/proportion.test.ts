import Fraction from 'fraction.js';

import { catchInputError } from '@/lib/InputError';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import {
  describeProportionSteps,
  PROPORTION_TERM_NAMES,
  solveProportion,
  type ProportionKind,
} from './proportion';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

/** Parses "3 4 9 ?", where the question mark is the unknown term. */
function parseProportion(kind: ProportionKind, text: string) {
  const termTexts = text.split(' ');
  const [A, B, C, D] = termTexts.map((term) => (term === '?' ? null : new Fraction(term)));
  return {
    kind,
    unknownName: PROPORTION_TERM_NAMES[termTexts.indexOf('?')],
    terms: { A, B, C, D },
  };
}

it.each([
  ['direct', '? 4 9 12', '3'],
  ['direct', '3 ? 9 12', '4'],
  ['direct', '3 4 ? 12', '9'],
  ['direct', '3 4 5 ?', '20/3'],
  ['direct', '? 4 0 12', '0'],
  ['inverse', '? 10 4 15', '6'],
  ['inverse', '6 ? 4 15', '10'],
  ['inverse', '6 10 ? 15', '4'],
  ['inverse', '6 10 4 ?', '15'],
] as const)('solves the %s proportion %s as %s', (kind, text, expected) => {
  expect(solveProportion(parseProportion(kind, text)).toFraction()).toBe(expected);
});

it.each([
  ['direct', '3 0 9 ?', 'B', 'A denominator cannot be 0'],
  ['direct', '? 4 9 0', 'D', 'A denominator cannot be 0'],
  ['direct', '0 4 9 ?', 'A', 'No D fits when only A is 0'],
  ['direct', '3 4 0 ?', 'C', 'No D fits when only C is 0'],
  ['direct', '0 ? 0 5', 'A', 'With A and C both 0, any B but 0 fits'],
  ['inverse', '3 4 0 ?', 'C', 'An inverse proportion cannot contain 0'],
] as const)('rejects the %s proportion %s at field %s', (kind, text, fieldName, message) => {
  const { error } = catchInputError(() => solveProportion(parseProportion(kind, text)));
  expect(error).toMatchObject({ fieldName, message });
});

it('parenthesizes negative and fractional terms in the steps', () => {
  expect(describeProportionSteps(parseProportion('direct', '1/3 -4 2 ?'), formatter)).toEqual([
    'Put in the values:\n(1/3) / (−4) = 2 / D',
    'Cross-multiply:\n(1/3) × D = (−4) × 2 = −8',
    'Divide:\nD = (−8) ÷ (1/3) = −24',
  ]);
});
