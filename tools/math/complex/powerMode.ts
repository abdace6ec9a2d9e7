import type { FieldValues } from '@/components/form/field';
import { createFractionField } from '@/components/form/fields/fractionField';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { buildPowerSteps } from '@/lib/complex/polarSteps';
import { findPrincipalPolar, raiseComplex } from '@/lib/complex/powers';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { convertToDecimal } from '@/lib/rational/fraction';

import { buildComplexResult } from './buildComplexResult';
import { angleUnitField, firstOperandFields, readFirstOperand } from './complexFields';

const fields = {
  ...firstOperandFields,
  exponent: createFractionField({ label: 'Exponent n', initialValue: '2', min: -1000, max: 1000 }),
  angleUnit: angleUnitField,
};

function buildPowerResult(
  values: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const base = readFirstOperand(values).value;
  const power = raiseComplex(base, convertToDecimal(values.exponent));
  return buildComplexResult(
    {
      label: 'z to the power n',
      value: power.value,
      polar: findPrincipalPolar(power),
      operands: [base],
      angleUnit: values.angleUnit,
      formula: 'Modulus = |z|ⁿ\nAngle = n × arg z',
      steps: buildPowerSteps(
        power,
        values.exponent,
        values.angleUnit,
        createStepFormatter(formatter),
      ),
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
