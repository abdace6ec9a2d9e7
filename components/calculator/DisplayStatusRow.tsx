import { StyleSheet, View } from 'react-native';

import type { Option } from '@/components/option';
import {
  ACCENTS,
  CALCULATOR_ACCENT,
  FONTS,
  ON_GRADIENT,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { AngleUnit } from '@/lib/expression/angleUnit';
import type { EditorState } from '@/lib/expression/editor/editorState';
import { formatExpression } from '@/lib/expression/editor/formatExpression';
import { usesAngleUnit } from '@/lib/history/usesAngleUnit';
import { selectAngleUnit, selectCalculatorMode, setAngleUnit } from '@/store/calculatorSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectMemoryValue } from '@/store/memorySlice';
import { selectDisplayOptions } from '@/store/settingsSlice';

import { CalculatorText } from './CalculatorText';
import { CompactToggle } from './CompactToggle';
import { FIELD_PADDING } from './expressionLayout';

const ANGLE_UNIT_OPTIONS: Option<AngleUnit>[] = [
  { value: 'deg', label: 'DEG' },
  { value: 'rad', label: 'RAD' },
];

const TOGGLE_COLORS = {
  track: ON_GRADIENT.border,
  accent: ON_GRADIENT.text,
  onAccent: ACCENTS[CALCULATOR_ACCENT].light,
};

/** The top row of the display: the angle unit, the memory indicator and the evaluated expression. */
export function DisplayStatusRow({ editor }: { editor: EditorState }) {
  const { expression, evaluatedExpression } = editor;
  const dispatch = useAppDispatch();
  const mode = useAppSelector(selectCalculatorMode);
  const angleUnit = useAppSelector(selectAngleUnit);
  const memoryValue = useAppSelector(selectMemoryValue);
  const displayOptions = useAppSelector(selectDisplayOptions);
  const { formatNumber } = useNumberFormatter();
  const showsAngleUnit = mode === 'scientific' || usesAngleUnit(evaluatedExpression ?? expression);

  return (
    <View style={styles.row}>
      {showsAngleUnit && (
        <CompactToggle
          label="Angle unit"
          options={ANGLE_UNIT_OPTIONS}
          value={angleUnit}
          colors={TOGGLE_COLORS}
          onChange={(selectedUnit) => dispatch(setAngleUnit(selectedUnit))}
        />
      )}
      {memoryValue !== null && (
        <View
          accessible
          role="img"
          aria-label={`Memory holds ${formatNumber(memoryValue)}`}
          style={styles.memoryIndicator}
        >
          <CalculatorText variant="strong">M</CalculatorText>
        </View>
      )}
      {evaluatedExpression !== null && (
        <CalculatorText numberOfLines={1} ellipsizeMode="head" style={styles.evaluatedExpression}>
          {`${formatExpression(evaluatedExpression, displayOptions)} =`}
        </CalculatorText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, height: TOUCH_TARGET_SIZE },
  memoryIndicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: RADII.pill,
    backgroundColor: ON_GRADIENT.border,
  },
  evaluatedExpression: {
    flex: 1,
    fontFamily: FONTS.medium,
    fontSize: 18,
    paddingRight: FIELD_PADDING,
    textAlign: 'right',
    opacity: 0.85,
  },
});
