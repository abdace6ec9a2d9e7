import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { FONTS, SPACING } from '@/constants/theme';
import { formatExpression } from '@/lib/expression/editor/formatExpression';
import type { HistoryEntry } from '@/lib/history/historyEntry';
import { usesAngleUnit } from '@/lib/history/usesAngleUnit';
import { Decimal } from '@/lib/number/decimal';
import { formatDecimal } from '@/lib/number/formatDecimal';
import { allowBreaksInExpression, allowBreaksInNumbers } from '@/lib/text/breakOpportunities';
import { loadHistoryEntry } from '@/store/calculatorSlice';
import { deleteHistoryEntry, restoreHistoryEntry } from '@/store/historySlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { showMessage } from '@/store/messageSlice';
import { selectDisplayOptions } from '@/store/settingsSlice';

import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
/** In characters, at 360 dp. */
const LINE_LENGTH = 20;

type HistoryRowProps = { entry: HistoryEntry; uses24HourClock: boolean };

export const HistoryRow = memo(function HistoryRow({ entry, uses24HourClock }: HistoryRowProps) {
  const dispatch = useAppDispatch();
  const displayOptions = useAppSelector(selectDisplayOptions);
  const expression = formatExpression(entry.expression, displayOptions);
  const result = formatDecimal(new Decimal(entry.result), displayOptions);
  const time = format(entry.createdAt, uses24HourClock ? 'HH:mm' : 'h:mm a');
  const detail = usesAngleUnit(entry.expression)
    ? `${entry.angleUnit.toUpperCase()} · ${time}`
    : time;

  function loadEntry() {
    dispatch(loadHistoryEntry(entry));
    router.navigate('/');
  }

  function deleteEntry() {
    dispatch(deleteHistoryEntry(entry.id));
    dispatch(showMessage({ text: 'Calculation deleted', undoAction: restoreHistoryEntry(entry) }));
  }

  return (
    <SwipeToDelete onDelete={deleteEntry}>
      {(isSwiping) => (
        <Touchable
          label={`${expression} equals ${result}, ${detail}`}
          accessibilityHint="Opens it in the calculator"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={deleteEntry}
          onPress={isSwiping ? undefined : loadEntry}
        >
          <Card style={styles.card}>
            <View style={styles.row}>
              <AppText color="secondaryText" numberOfLines={3} style={styles.expression}>
                {allowBreaksInExpression(expression, LINE_LENGTH)}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {detail}
              </AppText>
            </View>
            <AppText variant="title" style={styles.result}>
              <AppText variant="title" color="primary" style={styles.result}>
                {'=\u00A0'}
              </AppText>
              {allowBreaksInNumbers(result, LINE_LENGTH)}
            </AppText>
          </Card>
        </Touchable>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  expression: { flex: 1, minWidth: 0, fontFamily: FONTS.medium, fontSize: 18 },
  result: { fontSize: 22 },
});
