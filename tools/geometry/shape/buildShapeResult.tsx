import { getItemText, type ResultItem, type ToolResult } from '@/components/results/toolResult';
import { getVariable, listFormulas, listSteps } from '@/lib/geometry/describeFigure';
import type { Shape } from '@/lib/geometry/shape';
import type { Figure, Variable } from '@/lib/geometry/solveShape';
import { LITER } from '@/lib/geometry/units';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { convertUnit } from '@/lib/units/convertUnit';
import { formatMeasurement } from '@/lib/units/formatMeasurement';

import { ShapeDiagram } from './ShapeDiagram';

type FigureResult = Omit<ToolResult, 'formula'>;

function createItem(
  { label, kind, amount: { value, unit } }: Variable,
  formatter: NumberFormatter,
): ResultItem {
  return kind === 'angle' && unit
    ? {
        label,
        value: formatMeasurement(value, unit, formatter),
        copyText: formatter.formatNumber(value),
      }
    : { label, value: formatter.formatNumber(value), unit: unit?.symbol };
}

function listCapacityItems({ outputs }: Figure, formatter: NumberFormatter): ResultItem[] {
  const volume = outputs.find(({ kind }) => kind === 'volume')?.amount;
  if (!volume?.unit || volume.unit === LITER) return [];
  const liters = convertUnit(volume.value, volume.unit, LITER);
  return [{ label: 'Volume in liters', value: formatter.formatNumber(liters), unit: LITER.symbol }];
}

function buildSingleResult(shape: Shape, figure: Figure, formatter: NumberFormatter): FigureResult {
  const highlights = shape.highlights.map(({ symbol }) => getVariable(figure, symbol));
  const [primary, ...tiles] = highlights.map((variable) => createItem(variable, formatter));
  const details = figure.outputs
    .filter((output) => !highlights.includes(output))
    .map((output) => createItem(output, formatter));
  return {
    primary,
    tiles,
    details: [...listCapacityItems(figure, formatter), ...details],
    content: <ShapeDiagram title={shape.name} figure={figure} />,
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
    getItemText(createItem(getVariable(figure, symbol), formatter)),
  );
  return {
    primary: { label, value: primaryTexts.join(' or ') },
    caption: 'There are two solutions',
    details: figures.flatMap(({ outputs }, index) =>
      outputs.map((output) => ({
        ...createItem(output, formatter),
        label: `${output.label} (${getTitle(index).toLowerCase()})`,
      })),
    ),
    content: figures.map((figure, index) => (
      <ShapeDiagram key={index} title={getTitle(index)} figure={figure} />
    )),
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
