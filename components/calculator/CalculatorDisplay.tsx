import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GradientCard } from '@/components/GradientCard';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createDisplaySegments, joinSegments } from '@/lib/expression/editor/formatExpression';
import { selectAngleUnit, selectEditorState } from '@/store/calculatorSlice';
import { editExpression } from '@/store/calculatorThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDisplayOptions } from '@/store/settingsSlice';

import { ClipboardMenu } from './ClipboardMenu';
import { DisplayStatusRow } from './DisplayStatusRow';
import { ExpressionField } from './ExpressionField';
import { ErrorLine, ResultLine } from './ResultLine';
import { useValueDescription } from './useValueDescription';

export function CalculatorDisplay() {
  const dispatch = useAppDispatch();
  const editor = useAppSelector(selectEditorState);
  const angleUnit = useAppSelector(selectAngleUnit);
  const displayOptions = useAppSelector(selectDisplayOptions);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Holds the state and not a flag, so that the next edit hides the digits again.
  const [expandedEditor, setExpandedEditor] = useState<typeof editor | null>(null);

  const value = useValueDescription(editor.expression, angleUnit);
  const isResult = editor.evaluatedExpression !== null;
  const isRounded = value !== null && value.roundedText !== value.exactText;
  const isExpanded = isRounded && expandedEditor === editor;

  const segments = createDisplaySegments(editor.expression, displayOptions);
  const displayedText = joinSegments(segments) || 'empty';
  useAnnouncement(editor.errorMessage ?? (isResult ? `equals ${displayedText}` : displayedText));

  function selectPosition(index: number) {
    if (isResult && isRounded && !isExpanded) setExpandedEditor(editor);
    else dispatch(editExpression({ type: 'move-cursor', index }));
  }

  return (
    <GradientCard style={styles.card}>
      <DisplayStatusRow editor={editor} />
      <ExpressionField
        editor={editor}
        segments={segments}
        onSelectPosition={selectPosition}
        onLongPress={() => setIsMenuOpen(true)}
      />
      {editor.errorMessage ? (
        <ErrorLine message={editor.errorMessage} />
      ) : (
        <ResultLine
          text={isExpanded ? value.exactText : (value?.secondaryText ?? null)}
          isRounded={isRounded}
          isExpanded={isExpanded}
          onToggle={() => setExpandedEditor(isExpanded ? null : editor)}
        />
      )}
      {isMenuOpen && (
        <ClipboardMenu
          expression={editor.expression}
          angleUnit={angleUnit}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: 2 },
});
