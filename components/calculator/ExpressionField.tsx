import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { EditorState } from '@/lib/expression/editor/editorState';
import { joinSegments, type DisplaySegment } from '@/lib/expression/editor/formatExpression';
import { getLoneValue } from '@/lib/expression/editor/tokenQueries';

import { CalculatorText } from './CalculatorText';
import { FIELD_PADDING, layOutExpression } from './expressionLayout';
import { ExpressionLine } from './ExpressionLine';

const MIN_FONT_SIZE = 24;
const MAX_FONT_SCALE = 1.3;

/** Small enough for the longest result to fit, because a result that is cut reads as another number. */
const MIN_RESULT_FONT_SIZE = 12;

const ACCESSIBILITY_ACTIONS = [
  { name: 'longpress', label: 'Copy or paste' },
  { name: 'cursor-left', label: 'Move cursor left' },
  { name: 'cursor-right', label: 'Move cursor right' },
];

type ExpressionFieldProps = {
  editor: EditorState;
  segments: DisplaySegment[];
  onSelectPosition: (cursorIndex: number) => void;
  onLongPress: () => void;
};

export function ExpressionField({
  editor,
  segments,
  onSelectPosition,
  onLongPress,
}: ExpressionFieldProps) {
  const { expression, cursor, evaluatedExpression } = editor;
  const { fontScale } = useWindowDimensions();
  const { width, height, onLayout } = useLayoutSize();

  const minFontSize = getLoneValue(expression)
    ? MIN_RESULT_FONT_SIZE
    : MIN_FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const layout = layOutExpression(segments, { width, height }, minFontSize);

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const previousSegment = segments.filter(({ startIndex }) => startIndex < cursor).pop();
    const nextSegment = segments.find(({ endIndex }) => endIndex > cursor);
    if (actionName === 'longpress') onLongPress();
    if (actionName === 'cursor-left') onSelectPosition(previousSegment?.startIndex ?? cursor);
    if (actionName === 'cursor-right') onSelectPosition(nextSegment?.endIndex ?? cursor);
  }

  return (
    <View style={styles.container}>
      {expression === '' && (
        <CalculatorText
          aria-hidden
          allowFontScaling={false}
          style={[styles.placeholder, { fontSize: layout.fontSize }]}
        >
          0
        </CalculatorText>
      )}
      <View
        testID="calculator-expression"
        accessible
        role="group"
        aria-label={`Expression: ${joinSegments(segments) || 'empty'}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
        style={styles.field}
      >
        <ExpressionLine
          layout={layout}
          fieldWidth={width}
          cursor={cursor}
          showsCursor={evaluatedExpression === null}
          onTap={onSelectPosition}
          onLongPress={onLongPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  placeholder: { position: 'absolute', right: FIELD_PADDING, opacity: 0.6 },
  field: { flex: 1 },
});
