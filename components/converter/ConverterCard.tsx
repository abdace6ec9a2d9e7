import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { SwapButton } from './SwapButton';

/** The distance from the top of the card to its second amount. */
export const TO_AMOUNT_OFFSET = 240;

type ConverterCardProps = {
  fromSide: ReactNode;
  toSide: ReactNode;
  /** The whole result, such as "1 mi = 5,280 ft", or undefined while the input is not valid. */
  equation: string | undefined;
  onSwap: () => void;
  onCopy: () => void;
  onReset: () => void;
};

/** Lets a long equation wrap only before = or ≈, never between a number and its unit. */
function insertNoBreakSpaces(equation: string): string {
  return equation.replace(/ (?![=≈])/g, '\u00a0');
}

export function ConverterCard({
  fromSide,
  toSide,
  equation,
  onSwap,
  onCopy,
  onReset,
}: ConverterCardProps) {
  // A short window has room for both amounts only without a row for Swap between them.
  const { isShort } = useWindowLayout();
  return (
    <Card style={styles.card}>
      <View style={isShort && styles.shortSides}>
        {fromSide}
        <SwapButton isAtEdge={isShort} onPress={onSwap} />
        {toSide}
      </View>
      {equation !== undefined && (
        <AppText
          testID="primary-result"
          aria-label={`Result: ${equation}`}
          variant="strong"
          style={styles.equation}
        >
          {insertNoBreakSpaces(equation)}
        </AppText>
      )}
      <View style={styles.actions}>
        <AppButton
          mode="contained-tonal"
          icon="copy-outline"
          label="Copy result"
          disabled={equation === undefined}
          onPress={onCopy}
          style={styles.copyButton}
        />
        <AppButton mode="text" icon="refresh-outline" label="Reset" onPress={onReset} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, borderRadius: RADII.xl },
  shortSides: { paddingRight: TOUCH_TARGET_SIZE + SPACING.md },
  equation: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  copyButton: { flexGrow: 1 },
});
