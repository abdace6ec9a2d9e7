import { ScrollView, StyleSheet, View } from 'react-native';

import { AccentProvider } from '@/components/AccentProvider';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { GradientCard } from '@/components/GradientCard';
import { Notice } from '@/components/Notice';
import { CopyResultButton } from '@/components/results/CopyResultButton';
import { getItemDescription } from '@/components/results/toolResult';
import { ValueList } from '@/components/results/ValueList';
import { SPACING } from '@/constants/theme';
import { useCopyText } from '@/hooks/useCopyText';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { describeElement, describeIsotopeMass } from '@/lib/chemistry/describeElement';
import type { ChemicalElement } from '@/lib/chemistry/elements';

import { CATEGORY_COLORS } from './categoryColors';

type ElementSheetProps = { element: ChemicalElement; onClose: () => void };

export function ElementSheet({ element, onClose }: ElementSheetProps) {
  const { name, symbol, category, hasStandardAtomicWeight } = element;
  const properties = describeElement(element, useNumberFormatter());
  const copyText = useCopyText();

  const copyProperty = (index: number) =>
    copyText((formatter) => describeElement(element, formatter)[index].value);
  const copyAllProperties = () =>
    copyText((formatter) => {
      const lines = describeElement(element, formatter).map(getItemDescription);
      return [`${name} (${symbol})`, ...lines].join('\n');
    });

  return (
    <AccentProvider accent={CATEGORY_COLORS[category].accent}>
      <BottomSheet title={name} onClose={onClose}>
        <ScrollView contentContainerStyle={styles.content}>
          <GradientCard style={styles.summary}>
            <View accessible aria-label={`Symbol: ${symbol}`}>
              <AppText variant="label" color="onGradient">
                Symbol
              </AppText>
              <AppText variant="display" color="onGradient">
                {symbol}
              </AppText>
            </View>
            <CopyResultButton onPress={copyAllProperties} />
          </GradientCard>
          {!hasStandardAtomicWeight && <Notice text={describeIsotopeMass(element)} />}
          <ValueList items={properties} pressHint="Copies the value" onPressItem={copyProperty} />
          <AppText variant="caption" color="secondaryText">
            Source: PubChem. Standard atomic weights from IUPAC CIAAW (2021, revised 2024).
          </AppText>
        </ScrollView>
      </BottomSheet>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
