import type { FieldValues } from '@/components/form/field';
import { createIntegerField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { formatComplex, formatPolar } from '@/lib/complex/formatComplex';
import { convertToPolar } from '@/lib/complex/polar';
import { buildRootSteps } from '@/lib/complex/polarSteps';
import { findComplexRoots } from '@/lib/complex/powers';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { ArgandDiagram } from './ArgandDiagram';
import { angleUnitField, firstOperandFields, readFirstOperand } from './complexFields';

const fields = {
  ...firstOperandFields,
  degree: createIntegerField({
    label: 'Root n',
    initialValue: '2',
    min: 2,
    max: 36,
    presets: ['2', '3', '4', '6'],
  }),
  angleUnit: angleUnitField,
};

function buildRootsResult(
  values: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const { degree, angleUnit } = values;
  const radicand = convertToPolar(readFirstOperand(values).value);
  const roots = findComplexRoots(radicand, degree);
  const [principalRoot] = roots;

  return {
    primary: { label: 'Principal root', value: formatComplex(principalRoot.value, formatter) },
    tiles: [{ label: 'Polar form', value: formatPolar(principalRoot.polar, angleUnit, formatter) }],
    caption: `The ${degree} roots are listed below`,
    details: roots.map(({ value, polar }, index) => {
      const rectangularText = formatComplex(value, formatter);
      return {
        label: `k = ${index}`,
        value: `${rectangularText}\n${formatPolar(polar, angleUnit, formatter)}`,
        copyText: rectangularText,
      };
    }),
    content: (
      <ArgandDiagram
        operands={[]}
        resultLabel="Roots of z"
        results={roots.map(({ value }) => value)}
      />
    ),
    formula: `Modulus = |z|^(1/n)\nAngle = (arg z + k × ${angleUnit === 'deg' ? '360°' : '2π'}) ÷ n\nfor k from 0 to n − 1`,
    steps: buildRootSteps(
      { radicand, degree, principalRoot: principalRoot.polar },
      angleUnit,
      createStepFormatter(formatter),
    ),
  };
}

export const rootsMode = createMode({
  id: 'roots',
  label: 'Roots',
  fields,
  buildResult: buildRootsResult,
});
