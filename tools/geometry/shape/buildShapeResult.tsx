// The drawing explains the inputs, so it must follow them directly. ToolResult.details would come
// before it, so the remaining values are listed inside ToolResult.content.

import type { ResultItem, ToolResult } from '@/components/results/toolResult';
import {
  formatAmount,
  formatEquation,
  getVariable,
  listFormulas,
  listSteps,
} from '@/lib/geometry/describeFigure';
import type { Shape } from '@/lib/geometry/shape';
import type { Figure, Variable } from '@/lib/geometry/solveShape';
import { LITER } from '@/lib/geometry/units';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { convertUnit } from '@/lib/units/convertUnit';

import { ShapeDiagram } from './ShapeDiagram';
import { VariableList, type LabelledAmount } from './VariableList';

type FigureResult = Omit<ToolResult, 'formula'>;

function createItem({ label, amount }: Variable, formatter: NumberFormatter): ResultItem {
  return {
    label,
    value: formatAmount(amount, formatter),
    copyText: formatter.formatNumber(amount.value),
  };
}

function listLiterVolumes({ outputs }: Figure): LabelledAmount[] {
  const volume = outputs.find(({ kind }) => kind === 'volume')?.amount;
  if (!volume?.unit || volume.unit === LITER) return [];
  const liters = convertUnit(volume.value, volume.unit, LITER);
  return [{ label: 'Volume in liters', amount: { value: liters, unit: LITER } }];
}

function buildSingleResult(shape: Shape, figure: Figure, formatter: NumberFormatter): FigureResult {
  const highlights = shape.highlights.map(({ symbol }) => getVariable(figure, symbol));
  const [primary, ...tiles] = highlights.map((variable) => createItem(variable, formatter));
  const otherOutputs = figure.outputs.filter((output) => !highlights.includes(output));
  const equations = shape.summary?.map(({ symbol }) => formatEquation(figure, symbol, formatter));
  return {
    primary,
    caption: equations && formatter.formatList(equations),
    tiles,
    content: (
      <>
        <ShapeDiagram name={shape.name} figure={figure} />
        <VariableList variables={[...listLiterVolumes(figure), ...otherOutputs]} />
      </>
    ),
    steps: listSteps(figure, formatter),
  };
}

function buildAmbiguousResult(
  shape: Shape,
  figures: Figure[],
  formatter: NumberFormatter,
): FigureResult {
  const getTitle = (index: number) => `${shape.name} ${index + 1}`;
  const [{ label, symbol }] = shape.highlights;
  const primaryTexts = figures.map((figure) =>
    formatAmount(getVariable(figure, symbol).amount, formatter),
  );
  const numberedOutputs = figures.flatMap(({ outputs }, index) =>
    outputs.map((output) => ({
      ...output,
      label: `${output.label} (${getTitle(index).toLowerCase()})`,
    })),
  );
  return {
    primary: { label, value: primaryTexts.join(' or ') },
    caption: 'There are two solutions',
    content: (
      <>
        {figures.map((figure, index) => (
          <ShapeDiagram key={index} name={getTitle(index)} figure={figure} isNameVisible />
        ))}
        <VariableList variables={numberedOutputs} />
      </>
    ),
    steps: figures.flatMap((figure, index) =>
      listSteps(figure, formatter).map((step) => `${getTitle(index)}: ${step}`),
    ),
  };
}

export function buildShapeResult(
  shape: Shape,
  figures: Figure[],
  formatter: NumberFormatter,
): ToolResult {
  const result =
    figures.length === 1
      ? buildSingleResult(shape, figures[0], formatter)
      : buildAmbiguousResult(shape, figures, formatter);
  return {
    ...result,
    formula: listFormulas(figures[0]).join('\n'),
    explanation: shape.explanation,
  };
}
