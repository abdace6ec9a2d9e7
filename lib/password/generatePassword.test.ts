import { webcrypto } from 'node:crypto';

import fc from 'fast-check';

import { CHARACTER_SETS } from './characterSets';
import { generatePassword } from './generatePassword';
import type { RandomSource } from './randomSource';

const PIN_POLICY = { length: 4, characterSets: [CHARACTER_SETS.digits] };

/** Each call repeats the next pattern over the whole array. The patterns cycle. */
function createPatternSource(...patterns: number[][]): RandomSource {
  let callCount = 0;
  return {
    getRandomValues(bytes) {
      const pattern = patterns[callCount++ % patterns.length];
      return bytes.map((_, index) => pattern[index % pattern.length]);
    },
  };
}

const policyArbitrary = fc.record({
  length: fc.integer({ min: 4, max: 128 }),
  characterSets: fc.subarray(Object.values(CHARACTER_SETS), { minLength: 1 }),
});

it('returns a password of the requested length', () => {
  fc.assert(
    fc.property(policyArbitrary, (policy) => {
      expect(generatePassword(policy, webcrypto)).toHaveLength(policy.length);
    }),
    { seed: 1 },
  );
});

it('uses every selected set and no other', () => {
  fc.assert(
    fc.property(policyArbitrary, (policy) => {
      const characters = [...generatePassword(policy, webcrypto)];
      const actualSets = Object.values(CHARACTER_SETS).filter((characterSet) =>
        characters.some((character) => characterSet.includes(character)),
      );
      expect(actualSets).toEqual(policy.characterSets);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('skips the bytes that would cause modulo bias', () => {
  const randomSource = createPatternSource([250, 249, 255, 0, 11, 122]);
  expect(generatePassword(PIN_POLICY, randomSource)).toBe('9012');
});

it('rejects the whole candidate when it lacks a set', () => {
  const randomSource = createPatternSource([0, 1, 0, 1], [3, 2, 1, 0]);
  expect(generatePassword({ length: 4, characterSets: ['ab', '12'] }, randomSource)).toBe('21ba');
});

it.each([0, 255])('throws when the source returns only the byte %i', (byte) => {
  expect(() => generatePassword(PIN_POLICY, createPatternSource([byte]))).toThrow(
    'randomSource returned 16 identical bytes',
  );
});

it('throws when the source returns only rejected bytes', () => {
  expect(() => generatePassword(PIN_POLICY, createPatternSource([254, 255]))).toThrow(
    'no valid password in 1000 attempts',
  );
});

it('throws when the source never reaches one of the sets', () => {
  const policy = { length: 4, characterSets: ['ab', '12'] };
  expect(() => generatePassword(policy, createPatternSource([0, 1]))).toThrow(
    'no valid password in 1000 attempts',
  );
});
