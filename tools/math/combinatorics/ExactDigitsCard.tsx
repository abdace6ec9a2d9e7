import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RADII, SPACING } from '@/constants/theme';
import { useCopyText } from '@/hooks/useCopyText';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { Factorization } from '@/lib/integers/factorization';

import { useExactDigits } from './useExactDigits';

const MAX_SHOWN_DIGITS = 500;
const EXCERPT_DIGITS = 60;

/** Groups of five digits, between which lines wrap. */
function DigitGroups({ digits }: { digits: string }) {
  return <AppText>{digits.replace(/\d{5}(?=\d)/g, '$& ')}</AppText>;
}

function DigitExcerpt({ digits }: { digits: string }) {
  const { formatInteger } = useNumberFormatter();
  if (digits.length <= MAX_SHOWN_DIGITS) return <DigitGroups digits={digits} />;
  return (
    <>
      <DigitGroups digits={digits.slice(0, EXCERPT_DIGITS)} />
      <AppText color="secondaryText">
        … {formatInteger(digits.length - 2 * EXCERPT_DIGITS)} more digits …
      </AppText>
      <DigitGroups digits={digits.slice(-EXCERPT_DIGITS)} />
    </>
  );
}

/** Reads `factorization` once, so it needs a `key` that changes with the input. */
export function ExactDigitsCard({ factorization }: { factorization: Factorization }) {
  const { digits, progress } = useExactDigits(factorization);
  const copyText = useCopyText();

  if (digits === null) {
    return (
      <Card title="Exact value">
        <AppText color="secondaryText">Working out every digit…</AppText>
        <View>
          <ProgressBar aria-label="Exact value" progress={progress} style={styles.bar} />
        </View>
      </Card>
    );
  }

  return (
    <Card title="Exact value">
      <DigitExcerpt digits={digits} />
      <AppButton
        mode="contained-tonal"
        icon="copy-outline"
        label="Copy all digits"
        onPress={() => copyText(() => digits)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACING.sm, borderRadius: RADII.pill },
});
