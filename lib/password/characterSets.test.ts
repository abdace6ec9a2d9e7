import { selectCharacterSets } from './characterSets';

const OPTIONS = {
  hasUppercase: true,
  hasLowercase: true,
  hasDigits: true,
  hasSymbols: true,
  excludesLookAlikes: false,
};

it('has 90 characters and none twice', () => {
  const characters = [...selectCharacterSets(OPTIONS).join('')];
  expect([characters.length, new Set(characters).size]).toEqual([90, 90]);
});

it('omits the sets that are switched off', () => {
  const actual = selectCharacterSets({ ...OPTIONS, hasUppercase: false, hasSymbols: false });
  expect(actual).toEqual(['abcdefghijklmnopqrstuvwxyz', '0123456789']);
});

it('removes look-alike characters from every set', () => {
  expect(selectCharacterSets({ ...OPTIONS, excludesLookAlikes: true })).toEqual([
    'ABCDEFGHJKLMNPQRSTUVWXYZ',
    'abcdefghijkmnpqrstuvwxyz',
    '23456789',
    '!#$%&()*+,-./:;<=>?@[]^_{}~',
  ]);
});
