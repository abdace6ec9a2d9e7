import { createMode } from '@/components/form/toolMode';
import { conjugateComplex } from '@/lib/complex/complex';

import { buildComplexResult } from './buildComplexResult';
import { angleUnitField, firstOperandFields, readFirstOperand } from './complexFields';

const fields = { ...firstOperandFields, angleUnit: angleUnitField };

export const conjugateMode = createMode({
  id: 'conjugate',
  label: 'Conjugate',
  fields,
  buildResult(values, formatter) {
    const operand = readFirstOperand(values);
    return buildComplexResult(
      {
        label: 'Conjugate of z',
        value: conjugateComplex(operand),
        operands: [operand],
        angleUnit: values.angleUnit,
        formula: 'Conjugate of a + bi = a − bi',
        explanation: 'The conjugate is the mirror image of z in the real axis.',
      },
      formatter,
    );
  },
});

export const convertMode = createMode({
  id: 'convert',
  label: 'Convert',
  fields,
  buildResult: (values, formatter) =>
    buildComplexResult(
      {
        label: 'z',
        value: readFirstOperand(values),
        operands: [],
        angleUnit: values.angleUnit,
        formula: '|z| = √(a² + b²)\na = |z| × cos(arg z)\nb = |z| × sin(arg z)',
        explanation:
          'For z = a + bi, the argument arg z is the angle from the positive real axis, above −180° and at most 180°.',
      },
      formatter,
    ),
});
