import { memo } from 'react';

import { AccentProvider } from '@/components/AccentProvider';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatAbridgedMass } from '@/lib/chemistry/describeElement';
import { ELEMENTS, type ChemicalElement } from '@/lib/chemistry/elements';
import { DETACHED_SERIES, getTablePosition } from '@/lib/chemistry/tablePosition';

import { CATEGORY_COLORS } from './categoryColors';
import { CategoryLegend } from './CategoryLegend';
import { ElementCell } from './ElementCell';
import { SeriesLabels } from './SeriesLabels';
import { useTableLayout } from './useTableLayout';

type ElementGridProps = { onSelect: (element: ChemicalElement) => void };

/** Memoized, so that a key press in the search field renders none of the 118 cells. */
export const ElementGrid = memo(function ElementGrid({ onSelect }: ElementGridProps) {
  const formatter = useNumberFormatter();
  const { getCellFrame } = useTableLayout();
  return (
    <>
      <CategoryLegend />
      {ELEMENTS.map((element) => (
        <ElementCell
          key={element.number}
          element={element}
          massText={formatAbridgedMass(element, formatter)}
          frame={getCellFrame(getTablePosition(element))}
          onPress={() => onSelect(element)}
        />
      ))}
      {DETACHED_SERIES.map((series) => (
        <AccentProvider key={series.category} accent={CATEGORY_COLORS[series.category].accent}>
          <SeriesLabels series={series} />
        </AccentProvider>
      ))}
    </>
  );
});
