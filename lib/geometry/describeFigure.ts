import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { formatPowerBase } from '@/lib/arithmetic/exponentNotation';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { appendUnitSymbol } from '@/lib/units/formatMeasurement';

import type { Amount, Figure, Variable } from './solveShape';

const PLACEHOLDER_PATTERN = /\{(.)\}/g;
const LABEL_DIGIT_COUNT = 4;

/** Two longer labels would leave no room for the figure between them on a small phone. */
const MAX_LABEL_LENGTH = 14;

function appendUnit(text: string, { unit }: Amount): string {
  return unit ? appendUnitSymbol(text, unit) : text;
}

export function formatAmount(amount: Amount, formatter: NumberFormatter): string {
  return appendUnit(formatter.formatNumber(amount.value), amount);
}

export function getVariable({ inputs, outputs }: Figure, symbol: string): Variable {
  const variable = [...inputs, ...outputs].find((candidate) => candidate.symbol === symbol);
  if (!variable) throw new RangeError(`The figure has no variable with symbol "${symbol}"`);
  return variable;
}

export function listFormulas({ outputs }: Figure): string[] {
  return outputs.map(
    ({ symbol, formula }) => `${symbol} = ${formula.replace(PLACEHOLDER_PATTERN, '$1')}`,
  );
}

/** Returns the conversion of each input that needs one, then each formula with its numbers. */
export function listSteps(figure: Figure, displayFormatter: NumberFormatter): string[] {
  const formatter = createStepFormatter(displayFormatter);
  const formatResult = (amount: Amount) =>
    appendUnit(formatEquality(amount.value, formatter), amount);
  const isConverted = ({ amount, stepAmount }: Variable) => amount.unit !== stepAmount.unit;

  function formatOperand(symbol: string): string {
    const { kind, stepAmount } = getVariable(figure, symbol);
    const text = formatter.formatNumber(stepAmount.value);
    return kind === 'angle' ? appendUnit(text, stepAmount) : formatPowerBase(text);
  }

  const conversions = figure.inputs
    .filter(isConverted)
    .map(
      ({ label, amount, stepAmount }) =>
        `${label} = ${formatAmount(amount, formatter)} ${formatResult(stepAmount)}`,
    );
  const calculations = figure.outputs.map((output) => {
    const { label, formula, amount, stepAmount } = output;
    const expression = formula.replace(PLACEHOLDER_PATTERN, (_, symbol) => formatOperand(symbol));
    const results = isConverted(output) ? [stepAmount, amount] : [amount];
    return `${label} = ${expression} ${results.map(formatResult).join(' ')}`;
  });
  return [...conversions, ...calculations];
}

/** Returns text such as "= 3 cm" or "≈ 53.13°". */
function formatShortEquality(amount: Amount, formatter: NumberFormatter): string {
  const text = formatter.formatSignificant(amount.value, LABEL_DIGIT_COUNT);
  return `${text === formatter.formatExact(amount.value) ? '=' : '≈'} ${appendUnit(text, amount)}`;
}

/** Returns text such as "r = 3 cm" or "A ≈ 53.13°". */
export function formatEquation(figure: Figure, symbol: string, formatter: NumberFormatter): string {
  return `${symbol} ${formatShortEquality(getVariable(figure, symbol).amount, formatter)}`;
}

/** Returns the equation of `symbol`, or `symbol` alone when that is too long for a drawing. */
export function formatDrawingLabel(
  figure: Figure,
  symbol: string,
  formatter: NumberFormatter,
): string {
  const text = formatEquation(figure, symbol, formatter);
  return text.length <= MAX_LABEL_LENGTH ? text : symbol;
}

/** Lists the labelled dimensions of the drawing, for a screen reader. */
export function summarizeDrawing(figure: Figure, formatter: NumberFormatter): string {
  const symbols = figure.drawing.flatMap((element) => ('symbol' in element ? element.symbol : []));
  return formatter.formatList(
    [...figure.inputs, ...figure.outputs]
      .filter(({ symbol }) => symbols.includes(symbol))
      .map(({ label, amount }) => `${label} ${formatShortEquality(amount, formatter)}`),
  );
}
