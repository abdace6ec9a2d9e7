import type { FieldValues } from '@/components/form/field';
import { createFractionField } from '@/components/form/fields/fractionField';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { formatAngle, formatPolar } from '@/lib/complex/formatComplex';
import { raiseComplex, type ComplexPower } from '@/lib/complex/powers';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction } from '@/lib/rational/formatFraction';
import { convertToDecimal } from '@/lib/rational/fraction';
import { formatOperand } from '@/lib/text/mathNotation';

import { buildComplexResult } from './buildComplexResult';
import { angleUnitField, firstOperandFields, readFirstOperand } from './complexFields';

const fields = {
  ...firstOperandFields,
  exponent: createFractionField({ label: 'Exponent n', initialValue: '2', min: -1000, max: 1000 }),
  angleUnit: angleUnitField,
};

function buildPowerSteps(
  { polarBase, polarPower }: ComplexPower,
  { exponent, angleUnit }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): string[] {
  const exponentText = formatOperand(formatDecimalOrFraction(exponent, formatter));
  const [baseAngle, powerAngle] = [polarBase, polarPower].map(({ angleDegrees }) =>
    formatAngle(angleDegrees, angleUnit, formatter),
  );
  return [
    `z = ${formatPolar(polarBase, angleUnit, formatter)}`,
    `Modulus:\n${formatter.formatNumber(polarBase.modulus)}^${exponentText} = ${formatter.formatNumber(polarPower.modulus)}`,
    `Angle:\n${baseAngle} × ${exponentText} = ${powerAngle}`,
  ];
}

function buildPowerResult(
  values: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const base = readFirstOperand(values);
  const power = raiseComplex(base, convertToDecimal(values.exponent));
  return buildComplexResult(
    {
      label: 'z to the power n',
      value: power.value,
      operands: [base],
      angleUnit: values.angleUnit,
      formula: 'Modulus = |z|^n\nAngle = n × arg z',
      steps: buildPowerSteps(power, values, formatter),
      explanation:
        'An exponent that is not a whole number gives the principal value, for which arg z is above −180° and at most 180°.',
    },
    formatter,
  );
}

export const powerMode = createMode({
  id: 'power',
  label: 'Power',
  fields,
  buildResult: buildPowerResult,
});
