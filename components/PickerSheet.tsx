import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { createSearch, type SearchableText } from '@/lib/text/createSearch';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import type { Option, SelectionProps } from './option';
import { RadioTouchable } from './RadioTouchable';
import { SearchField } from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

function getOptionText({ label, description = '', keywords = [] }: Option): SearchableText {
  return { name: label, keywords: [description, ...keywords] };
}

type PickerSheetProps<Value extends string> = SelectionProps<Value> & { onClose: () => void };

/** A bottom sheet that lists options and closes when one is chosen. */
export function PickerSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: PickerSheetProps<Value>) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(() => createSearch(options, getOptionText), [options]);
  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function renderOption({ item: option }: { item: Option<Value> }) {
    const isSelected = option.value === value;
    return (
      <RadioTouchable
        label={option.label}
        accessibilityHint={option.description}
        isSelected={isSelected}
        onPress={() => {
          onClose();
          onChange(option.value);
        }}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <View style={styles.rowText}>
          <AppText variant="strong" color={isSelected ? 'primary' : 'text'}>
            {option.label}
          </AppText>
          {option.description !== undefined && (
            <AppText variant="caption" color={isSelected ? 'primary' : 'secondaryText'}>
              {option.description}
            </AppText>
          )}
        </View>
        {isSelected && <Icon name="checkmark-circle" />}
      </RadioTouchable>
    );
  }

  return (
    <BottomSheet
      title={label}
      searchField={hasSearch && <SearchField label="Search" query={query} onChange={setQuery} />}
      onClose={onClose}
    >
      <FlatList
        testID="picker-options"
        data={searchOptions(query)}
        keyExtractor={(option) => option.value}
        renderItem={renderOption}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="secondaryText" style={styles.emptyText}>
            Nothing matches. Try another name.
          </AppText>
        }
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    padding: SPACING.sm,
    borderRadius: RADII.md,
  },
  selectedRow: { backgroundColor: colors.primaryContainer },
  rowText: { flex: 1 },
  emptyText: { padding: SPACING.xl, textAlign: 'center' },
}));
