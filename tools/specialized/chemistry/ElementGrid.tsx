import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccentProvider } from '@/components/AccentProvider';
import { Legend } from '@/components/charts/Legend';
import { SPACING } from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatAbridgedMass } from '@/lib/chemistry/describeElement';
import { ELEMENT_CATEGORIES, ELEMENTS, type ChemicalElement } from '@/lib/chemistry/elements';
import { DETACHED_SERIES, getTablePosition } from '@/lib/chemistry/tablePosition';

import { CATEGORY_ACCENTS } from './categoryAccents';
import { ElementCell } from './ElementCell';
import { SeriesLabels } from './SeriesLabels';
import { useTableLayout } from './useTableLayout';

const LEGEND_ITEMS = ELEMENT_CATEGORIES.map((label) => ({
  label,
  accent: CATEGORY_ACCENTS[label],
}));

/** The part of the gap above the transition metals that a phone shows without scrolling. */
const LEGEND_POSITION = { rowIndex: 0, columnIndex: 2 };
const LEGEND_COLUMN_SPAN = 3.4;

type ElementGridProps = { onSelect: (element: ChemicalElement) => void };

/** Memoized, so that a key press in the search field renders none of the 118 cells. */
export const ElementGrid = memo(function ElementGrid({ onSelect }: ElementGridProps) {
  const formatter = useNumberFormatter();
  const { getCellFrame } = useTableLayout();
  return (
    <>
      <View style={[getCellFrame(LEGEND_POSITION, LEGEND_COLUMN_SPAN), styles.legend]}>
        <Legend items={LEGEND_ITEMS} />
      </View>
      {ELEMENTS.map((element) => (
        <AccentProvider key={element.number} accent={CATEGORY_ACCENTS[element.category]}>
          <ElementCell
            element={element}
            massText={formatAbridgedMass(element, formatter)}
            frame={getCellFrame(getTablePosition(element))}
            onPress={() => onSelect(element)}
          />
        </AccentProvider>
      ))}
      {DETACHED_SERIES.map((series) => (
        <AccentProvider key={series.category} accent={CATEGORY_ACCENTS[series.category]}>
          <SeriesLabels series={series} />
        </AccentProvider>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  legend: { height: 'auto', paddingTop: SPACING.xl, paddingLeft: SPACING.lg },
});
