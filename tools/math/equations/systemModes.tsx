import type Fraction from 'fraction.js';

import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { formatLinearEquation, formatUnknowns } from '@/lib/algebra/formatSystem';
import { solveSystem } from '@/lib/algebra/solveSystem';
import { buildSystemSteps } from '@/lib/algebra/systemSteps';
import { createRange } from '@/lib/createRange';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createCoefficientFields } from './createCoefficientFields';
import { LinesPlot } from './LinesPlot';
import { listAlternativeForms } from './listAlternativeForms';

const FORMULAS_BY_UNKNOWN_COUNT = {
  2: 'a₁x + b₁y = c₁\na₂x + b₂y = c₂',
  3: 'a₁x + b₁y + c₁z = d₁\na₂x + b₂y + c₂z = d₂\na₃x + b₃y + c₃z = d₃',
};

function buildSystemResult(
  unknownCount: 2 | 3,
  values: Record<string, Fraction>,
  formatter: NumberFormatter,
): ToolResult {
  const columnCount = unknownCount + 1;
  const equations = createRange(unknownCount).map((rowIndex) =>
    Object.values(values).slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  const solution = solveSystem(equations);

  return {
    primary: {
      label: solution.kind === 'infinite' ? 'Infinitely many solutions' : 'Solution',
      value: solution.kind === 'none' ? 'No solution' : formatUnknowns(solution, formatter),
    },
    caption: equations.map((equation) => formatLinearEquation(equation, formatter)).join('\n'),
    details: listAlternativeForms((notation) => formatUnknowns(solution, formatter, notation)),
    content: unknownCount === 2 && <LinesPlot equations={equations} solution={solution} />,
    formula: FORMULAS_BY_UNKNOWN_COUNT[unknownCount],
    steps: buildSystemSteps(equations, solution.operations, formatter),
    explanation: 'Gauss–Jordan elimination with exact fractions. Each row is one equation.',
  };
}

export const systemModes = [
  createMode({
    id: 'system-2',
    label: '2 unknowns',
    heading: 'ax + by = c',
    fields: createCoefficientFields('system-2', 'third', {
      'a₁ (x)': '1',
      'b₁ (y)': '2',
      'c₁ (=)': '7',
      'a₂ (x)': '3',
      'b₂ (y)': '-2',
      'c₂ (=)': '5',
    }),
    buildResult: (values, formatter) => buildSystemResult(2, values, formatter),
  }),
  createMode({
    id: 'system-3',
    label: '3 unknowns',
    heading: 'ax + by + cz = d',
    fields: createCoefficientFields('system-3', 'quarter', {
      'a₁ (x)': '1',
      'b₁ (y)': '2',
      'c₁ (z)': '3',
      'd₁ (=)': '14',
      'a₂ (x)': '2',
      'b₂ (y)': '5',
      'c₂ (z)': '-1',
      'd₂ (=)': '9',
      'a₃ (x)': '3',
      'b₃ (y)': '-1',
      'c₃ (z)': '2',
      'd₃ (=)': '7',
    }),
    buildResult: (values, formatter) => buildSystemResult(3, values, formatter),
  }),
];
