import { calculatePreview } from '@/lib/expression/editor/describeValue';
import { formatExpression } from '@/lib/expression/editor/formatExpression';
import { getLoneValue } from '@/lib/expression/editor/tokenQueries';
import { clampNumber } from '@/lib/number/clampNumber';
import { Decimal } from '@/lib/number/decimal';
import type { DisplayOptions } from '@/lib/number/formatDecimal';
import type { StorageFailure } from '@/lib/storage/storageFailure';

import { formatToFit, measureText, truncateStart } from './fitText';
import type { WidgetLayout } from './widgetLayout';
import type { WidgetState } from './widgetState';
import type { WidgetSnapshot } from './widgetStorage';

/** Shorter than the app's messages, to fit one line of the narrowest widget. */
const FAILURE_MESSAGES: Record<StorageFailure, string> = {
  'read-failed': "Couldn't load. Try again",
  'newer-version': 'Update the app first',
  'corrupt-data': 'Damaged data was reset',
  'write-failed': "Couldn't save. Try again",
};

/** The expression, or its result after "=". */
function formatMainLine(expression: string, options: DisplayOptions, maxEmWidth: number): string {
  const result = getLoneValue(expression);
  if (result) return formatToFit(result, options, maxEmWidth);
  return truncateStart(formatExpression(expression, options) || '0', maxEmWidth);
}

/** The expression of the result, the preview of a calculation, or else the last result. */
function formatDetailLine(
  { editor, lastResult }: WidgetState,
  options: DisplayOptions,
  maxEmWidth: number,
): string {
  const formatValue = (prefix: string, value: Decimal) =>
    prefix + formatToFit(value, options, maxEmWidth - measureText(prefix));

  if (editor.evaluatedExpression !== null) {
    return truncateStart(`${formatExpression(editor.evaluatedExpression, options)} =`, maxEmWidth);
  }
  // The widget has no trigonometric keys, so the angle unit has no effect.
  const preview = calculatePreview(editor.expression, 'deg');
  if (preview) return formatValue('= ', preview);
  return lastResult === null ? '' : formatValue('Last: ', new Decimal(lastResult));
}

export function getDisplayContent(
  { state, failure }: WidgetSnapshot,
  options: DisplayOptions,
  { lineWidth, minMainFontSize, maxMainFontSize, detailFontSize }: WidgetLayout,
) {
  const { expression } = state.editor;
  const errorMessage = failure ? FAILURE_MESSAGES[failure] : state.editor.errorMessage;
  const mainText = formatMainLine(expression, options, lineWidth / minMainFontSize);
  const detailText = errorMessage ?? formatDetailLine(state, options, lineWidth / detailFontSize);
  const fittingFontSize = Math.floor(lineWidth / measureText(mainText));
  const isEvaluated = state.editor.evaluatedExpression !== null;

  return {
    mainText,
    mainFontSize: clampNumber(fittingFontSize, minMainFontSize, maxMainFontSize),
    detailText,
    hasError: errorMessage !== null,
    spokenText: (isEvaluated ? `${detailText} ${mainText}` : `${mainText} ${detailText}`).trim(),
  };
}

export type DisplayContent = ReturnType<typeof getDisplayContent>;
