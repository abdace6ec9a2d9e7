import { Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ACCENTS, MONOSPACE_FONTS, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { CHARACTER_SETS } from '@/lib/password/characterSets';

/** Each character is its own text, so no ligature forms and a line can break anywhere. */
export function PasswordText({ password }: { password: string }) {
  const styles = useStyles();
  return (
    <View testID="primary-result" style={styles.box}>
      {[...password].map((character, index) => (
        <AppText
          key={index}
          style={[
            styles.character,
            CHARACTER_SETS.digits.includes(character) && styles.digit,
            CHARACTER_SETS.symbols.includes(character) && styles.symbol,
          ]}
        >
          {character}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 2,
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.inputBackground,
  },
  character: {
    fontFamily: Platform.select(MONOSPACE_FONTS),
    fontSize: 22,
    lineHeight: 30,
  },
  digit: { color: ACCENTS.blue[colorScheme] },
  symbol: { color: ACCENTS.orange[colorScheme] },
}));
