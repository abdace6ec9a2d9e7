import { createMode, type ToolMode } from '@/components/form/toolMode';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import {
  buildDifferenceSteps,
  buildProductSteps,
  buildQuotientSteps,
  buildSumSteps,
} from '@/lib/complex/arithmeticSteps';
import { addComplex, divideComplex, multiplyComplex, subtractComplex } from '@/lib/complex/complex';

import { buildComplexResult } from './buildComplexResult';
import {
  angleUnitField,
  firstOperandFields,
  readFirstOperand,
  readSecondOperand,
  secondOperandFields,
} from './complexFields';

const OPERATIONS = [
  {
    id: 'multiply',
    label: 'Multiply',
    resultLabel: 'Product z × w',
    formula: '(a + bi)(c + di) = (ac − bd) + (ad + bc)i',
    calculateResult: multiplyComplex,
    buildSteps: buildProductSteps,
  },
  {
    id: 'divide',
    label: 'Divide',
    resultLabel: 'Quotient z ÷ w',
    formula: '(a + bi) ÷ (c + di)\n= (a + bi)(c − di) ÷ (c² + d²)',
    calculateResult: divideComplex,
    buildSteps: buildQuotientSteps,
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

export const binaryModes: ToolMode[] = OPERATIONS.map(
  ({ id, label, resultLabel, formula, calculateResult, buildSteps }) =>
    createMode({
      id,
      label,
      fields,
      buildResult(values, formatter) {
        const left = readFirstOperand(values);
        const right = readSecondOperand(values);
        const result = calculateResult(left, right);
        return buildComplexResult(
          {
            label: resultLabel,
            value: result,
            operands: [left, right],
            angleUnit: values.angleUnit,
            formula,
            steps: buildSteps({ left, right, result }, createStepFormatter(formatter)),
          },
          formatter,
        );
      },
    }),
);
