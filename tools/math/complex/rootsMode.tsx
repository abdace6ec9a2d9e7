import type { FieldValues } from '@/components/form/field';
import { createIntegerField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { formatAngle, formatComplex, formatPolar } from '@/lib/complex/formatComplex';
import { convertToPolar } from '@/lib/complex/polar';
import { findComplexRoots } from '@/lib/complex/powers';
import { Decimal } from '@/lib/number/decimal';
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
  const { formatNumber } = formatter;
  const formatDegrees = (angleDegrees: Decimal) => formatAngle(angleDegrees, angleUnit, formatter);
  const radicand = convertToPolar(readFirstOperand(values));
  const roots = findComplexRoots(radicand, degree);
  const [principalRoot] = roots;

  return {
    primary: { label: 'Principal root', value: formatComplex(principalRoot.value, formatter) },
    tiles: [{ label: 'Polar form', value: formatPolar(principalRoot.polar, angleUnit, formatter) }],
    caption: `All ${degree} roots are listed below`,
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
    steps: [
      `z = ${formatPolar(radicand, angleUnit, formatter)}`,
      `Modulus of each root:\n${formatNumber(radicand.modulus)}^(1/${degree}) = ${formatNumber(principalRoot.polar.modulus)}`,
      `Angle of the principal root:\n${formatDegrees(radicand.angleDegrees)} ÷ ${degree} = ${formatDegrees(principalRoot.polar.angleDegrees)}`,
      `Add ${formatDegrees(Decimal.div(360, degree))} for each further root`,
    ],
  };
}

export const rootsMode = createMode({
  id: 'roots',
  label: 'Roots',
  fields,
  buildResult: buildRootsResult,
});
