import type { PasswordPolicy } from './characterSets';
import type { RandomSource } from './randomSource';

const BYTE_VALUE_COUNT = 256;

/** More than half of all bytes are accepted, so a draw of this size is almost always enough. */
const BYTES_PER_CHARACTER = 4;

/** At least 5% of candidates are valid, so a working source fails with a probability below 1e-22. */
const MAX_ATTEMPT_COUNT = 1000;

function readRandomBytes(byteCount: number, randomSource: RandomSource): number[] {
  const bytes = Array.from(randomSource.getRandomValues(new Uint8Array(byteCount)));
  if (bytes.every((byte) => byte === bytes[0])) {
    throw new Error(`randomSource returned ${byteCount} identical bytes`);
  }
  return bytes;
}

/** Returns up to `length` independent, uniformly distributed characters of `alphabet`. */
function sampleCharacters(alphabet: string, length: number, randomSource: RandomSource): string[] {
  // A byte at or above the last multiple of the alphabet size would cause modulo bias.
  const byteLimit = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % alphabet.length);
  return readRandomBytes(length * BYTES_PER_CHARACTER, randomSource)
    .filter((byte) => byte < byteLimit)
    .slice(0, length)
    .map((byte) => alphabet[byte % alphabet.length]);
}

/**
 * Returns each password of the policy with equal probability. A candidate that lacks a set is
 * rejected as a whole, because inserting the missing character would favor some passwords.
 */
export function generatePassword(
  { length, characterSets }: PasswordPolicy,
  randomSource: RandomSource,
): string {
  const alphabet = characterSets.join('');
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const characters = sampleCharacters(alphabet, length, randomSource);
    const hasEverySet = characterSets.every((characterSet) =>
      characters.some((character) => characterSet.includes(character)),
    );
    if (characters.length === length && hasEverySet) return characters.join('');
  }
  throw new Error(`randomSource produced no valid password in ${MAX_ATTEMPT_COUNT} attempts`);
}
