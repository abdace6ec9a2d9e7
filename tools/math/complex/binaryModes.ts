import { createMode, type ToolMode } from '@/components/form/toolMode';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import {
  buildDifferenceSteps,
  buildProductSteps,
  buildQuotientSteps,
  buildSumSteps,
} from '@/lib/complex/arithmeticSteps';
import {
  addComplex,
  divideComplex,
  multiplyComplex,
  subtractComplex,
  type Complex,
} from '@/lib/complex/complex';
import type { PolarAngleUnit } from '@/lib/complex/polar';
import {
  buildPolarOperationSteps,
  describeRectangularForm,
  type PolarOperator,
} from '@/lib/complex/polarSteps';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { buildComplexResult } from './buildComplexResult';
import {
  angleUnitField,
  firstOperandFields,
  readFirstOperand,
  readSecondOperand,
  secondOperandFields,
  type Operand,
} from './complexFields';

type Operation = {
  id: string;
  label: string;
  resultLabel: string;
  formula: string;
  calculateResult: (left: Complex, right: Complex) => Complex;
  buildSteps: typeof buildSumSteps;
  /** Replaces `formula` and `buildSteps` when both operands are entered in polar form. */
  polarMethod?: { operator: PolarOperator; formula: string };
};

const OPERATIONS: readonly Operation[] = [
  {
    id: 'multiply',
    label: 'Multiply',
    resultLabel: 'Product z × w',
    formula: '(a + bi)(c + di) = (ac − bd) + (ad + bc)i',
    calculateResult: multiplyComplex,
    buildSteps: buildProductSteps,
    polarMethod: { operator: '×', formula: 'Modulus = |z| × |w|\nAngle = arg z + arg w' },
  },
  {
    id: 'divide',
    label: 'Divide',
    resultLabel: 'Quotient z ÷ w',
    formula: '(a + bi) ÷ (c + di)\n= (a + bi)(c − di) ÷ (c² + d²)',
    calculateResult: divideComplex,
    buildSteps: buildQuotientSteps,
    polarMethod: { operator: '÷', formula: 'Modulus = |z| ÷ |w|\nAngle = arg z − arg w' },
  },
  {
    id: 'add',
    label: 'Add',
    resultLabel: 'Sum z + w',
    formula: '(a + bi) + (c + di) = (a + c) + (b + d)i',
    calculateResult: addComplex,
    buildSteps: buildSumSteps,
  },
  {
    id: 'subtract',
    label: 'Subtract',
    resultLabel: 'Difference z − w',
    formula: '(a + bi) − (c + di) = (a − c) + (b − d)i',
    calculateResult: subtractComplex,
    buildSteps: buildDifferenceSteps,
  },
];

const fields = { ...firstOperandFields, ...secondOperandFields, angleUnit: angleUnitField };

function describeMethod(
  { formula, buildSteps, polarMethod }: Operation,
  { z, w, result }: { z: Operand; w: Operand; result: Complex },
  angleUnit: PolarAngleUnit,
  formatter: NumberFormatter,
): { formula: string; steps: string[] } {
  if (polarMethod && z.polar && w.polar) {
    const polarOperation = { left: z.polar, operator: polarMethod.operator, right: w.polar };
    return {
      formula: polarMethod.formula,
      steps: buildPolarOperationSteps(polarOperation, angleUnit, formatter),
    };
  }
  const conversionSteps = Object.entries({ z, w }).flatMap(([name, { value, polar }]) =>
    polar ? describeRectangularForm(name, { value, polar }, angleUnit, formatter) : [],
  );
  const steps = buildSteps({ left: z.value, right: w.value, result }, formatter);
  return { formula, steps: [...conversionSteps, ...steps] };
}

export const binaryModes: ToolMode[] = OPERATIONS.map((operation) =>
  createMode({
    id: operation.id,
    label: operation.label,
    fields,
    buildResult(values, formatter) {
      const { angleUnit } = values;
      const z = readFirstOperand(values);
      const w = readSecondOperand(values);
      const result = operation.calculateResult(z.value, w.value);
      return buildComplexResult(
        {
          label: operation.resultLabel,
          value: result,
          operands: [z.value, w.value],
          angleUnit,
          ...describeMethod(operation, { z, w, result }, angleUnit, createStepFormatter(formatter)),
        },
        formatter,
      );
    },
  }),
);
