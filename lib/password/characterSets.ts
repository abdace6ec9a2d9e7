export const CHARACTER_SETS = {
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  digits: '0123456789',
  // No quotes, backslash or space: keyboards replace them and sign-up forms often refuse them.
  symbols: '!#$%&()*+,-./:;<=>?@[]^_{|}~',
};

export const LOOK_ALIKE_CHARACTERS = ['0', 'O', 'o', '1', 'I', 'l', '|'];

type CharacterOptions = {
  hasUppercase: boolean;
  hasLowercase: boolean;
  hasDigits: boolean;
  hasSymbols: boolean;
  excludesLookAlikes: boolean;
};

/** A password has `length` characters, with at least one from each of the disjoint `characterSets`. */
export type PasswordPolicy = { length: number; characterSets: readonly string[] };

function removeLookAlikes(characterSet: string): string {
  return [...characterSet]
    .filter((character) => !LOOK_ALIKE_CHARACTERS.includes(character))
    .join('');
}

export function selectCharacterSets(options: CharacterOptions): string[] {
  const characterSets = [
    options.hasUppercase && CHARACTER_SETS.uppercase,
    options.hasLowercase && CHARACTER_SETS.lowercase,
    options.hasDigits && CHARACTER_SETS.digits,
    options.hasSymbols && CHARACTER_SETS.symbols,
  ].filter((characterSet) => characterSet !== false);
  return options.excludesLookAlikes ? characterSets.map(removeLookAlikes) : characterSets;
}
