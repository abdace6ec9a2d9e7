import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { allowBreaksInNumbers, BODY_LINE_LENGTH } from '@/lib/text/breakOpportunities';

import type { ToolResult } from './toolResult';

export function MethodCard({
  formula,
  steps = [],
  explanation,
}: Pick<ToolResult, 'formula' | 'steps' | 'explanation'>) {
  const styles = useStyles();
  return (
    <Card title="How it's calculated">
      <View style={styles.formulaBox}>
        {formula.split('\n').map((line, index) => (
          <AppText key={index} style={styles.formula}>
            {line}
          </AppText>
        ))}
      </View>
      {steps.map((step, index) => (
        <View key={index} style={styles.step}>
          <AppText variant="strong" color="primary">
            {index + 1}.
          </AppText>
          <AppText style={styles.stepText}>{allowBreaksInNumbers(step, BODY_LINE_LENGTH)}</AppText>
        </View>
      ))}
      {explanation !== undefined && <AppText color="secondaryText">{explanation}</AppText>}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  formulaBox: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.primaryContainer,
  },
  formula: { fontFamily: FONTS.medium },
  step: { flexDirection: 'row', gap: SPACING.sm },
  stepText: { flex: 1 },
}));
