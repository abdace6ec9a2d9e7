import Color from 'color';

import { getAppTheme } from './appTheme';
import { ACCENTS } from './theme';

const TEXT_ON_BACKGROUND = [
  ['primary', 'background'],
  ['primary', 'card'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['text', 'primaryContainer'],
  ['secondaryText', 'background'],
  ['secondaryText', 'card'],
  ['error', 'card'],
  ['error', 'errorContainer'],
];

describe.each(['light', 'dark'])('the %s theme', (colorScheme) => {
  it.each(Object.keys(ACCENTS))(
    'gives all text a contrast of 4.5 with the %s accent',
    (accentName) => {
      const { colors } = getAppTheme(colorScheme, accentName);
      const failingPairs = TEXT_ON_BACKGROUND.filter(
        ([text, background]) => Color(colors[text]).contrast(Color(colors[background])) < 4.5,
      );
      expect(failingPairs).toEqual([]);
    },
  );
});
