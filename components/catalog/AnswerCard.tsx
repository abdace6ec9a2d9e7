import { StyleSheet, View } from 'react-native';

import { AccentProvider } from '@/components/AccentProvider';
import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { PrimaryValue } from '@/components/results/PrimaryValue';
import { openTool } from '@/components/tool/openTool';
import { Touchable } from '@/components/Touchable';
import { ON_GRADIENT, SPACING } from '@/constants/theme';
import { useToolInputs } from '@/hooks/useToolInputs';
import type { Tool } from '@/lib/catalog/tool';
import { describeAnswer, type ConversionAnswer } from '@/lib/search/searchAnswer';

type AnswerCardProps = { answer: ConversionAnswer; tool: Tool };

export function AnswerCard({ answer, tool }: AnswerCardProps) {
  const { saveInputs } = useToolInputs(tool.id);

  function openConverter() {
    saveInputs(answer.toolInputs);
    openTool(tool.id);
  }

  return (
    <AccentProvider accent={tool.accent}>
      <Touchable
        testID="search-answer"
        label={describeAnswer(answer)}
        accessibilityHint={`Opens ${tool.name}`}
        onPress={openConverter}
      >
        <GradientCard>
          <AppText variant="value" color="onGradient">
            {`${answer.sourceText} =`}
          </AppText>
          <PrimaryValue item={{ label: 'Answer', value: answer.resultText }} />
          <AppText color="onGradient">{answer.title}</AppText>
          {answer.note !== undefined && <AppText color="onGradient">{answer.note}</AppText>}
          <View style={styles.footer}>
            <Icon name={tool.icon} size={16} color={ON_GRADIENT.text} />
            <AppText variant="strong" color="onGradient" style={styles.toolName}>
              {`Open in ${tool.name}`}
            </AppText>
            <Icon name="chevron-forward" size={16} color={ON_GRADIENT.text} />
          </View>
        </GradientCard>
      </Touchable>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.md },
  toolName: { flex: 1 },
});
