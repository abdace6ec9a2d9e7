import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/SearchField';
import { SPACING } from '@/constants/theme';
import type { ChemicalElement } from '@/lib/chemistry/elements';
import { searchElements } from '@/lib/chemistry/searchElements';

import { ElementMatches } from './chemistry/ElementMatches';
import { ElementSheet } from './chemistry/ElementSheet';
import { PeriodicTable } from './chemistry/PeriodicTable';

export default function PeriodicTableScreen() {
  const [query, setQuery] = useState('');
  const [selectedElement, setSelectedElement] = useState<ChemicalElement | null>(null);
  const matches = searchElements(query);

  const selectElement = useCallback((element: ChemicalElement) => {
    Keyboard.dismiss();
    setSelectedElement(element);
  }, []);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search elements"
          placeholder="Try iron, Fe or 26"
          query={query}
          onChange={setQuery}
        />
      </View>
      {/* The key scrolls the row back to the best match after each key press. */}
      {query.trim() !== '' && (
        <ElementMatches key={query} elements={matches} onSelect={selectElement} />
      )}
      <PeriodicTable highlightedElement={matches[0]} onSelect={selectElement} />
      {selectedElement && (
        <ElementSheet element={selectedElement} onClose={() => setSelectedElement(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
