import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { Label } from '@/components/Label';
import { SPACING } from '@/constants/theme';

import { getItemText, type ResultItem } from './toolResult';

/** Repeats the primary result in one line. */
export function ResultBar({ item }: { item: ResultItem }) {
  return (
    <GradientCard testID="result-bar" style={styles.bar}>
      <Label color="onGradient" numberOfLines={1} style={styles.label}>
        {item.label}
      </Label>
      <AppText
        variant="value"
        color="onGradient"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        style={styles.value}
      >
        {getItemText(item).replace(/\n/g, '   ')}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    borderRadius: 0,
  },
  label: { flex: 1, minWidth: '25%' },
  value: { flexShrink: 1 },
});
