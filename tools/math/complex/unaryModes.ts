import { createMode } from '@/components/form/toolMode';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { conjugateComplex } from '@/lib/complex/complex';
import { convertToPolar } from '@/lib/complex/polar';
import { buildPolarFormSteps, describeRectangularForm } from '@/lib/complex/polarSteps';

import { buildComplexResult } from './buildComplexResult';
import { angleUnitField, firstOperandFields, readFirstOperand } from './complexFields';

const fields = { ...firstOperandFields, angleUnit: angleUnitField };

export const conjugateMode = createMode({
  id: 'conjugate',
  label: 'Conjugate',
  fields,
  buildResult(values, formatter) {
    const operand = readFirstOperand(values).value;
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
  buildResult(values, formatter) {
    const { angleUnit } = values;
    const { value, polar: enteredPolar } = readFirstOperand(values);
    const polar = convertToPolar(value);
    const stepFormatter = createStepFormatter(formatter);
    return buildComplexResult(
      {
        label: 'z',
        value,
        polar,
        operands: [],
        angleUnit,
        isPolarPrimary: enteredPolar === null,
        formula: '|z| = √(a² + b²)\na = |z| × cos(arg z)\nb = |z| × sin(arg z)',
        steps: enteredPolar
          ? [describeRectangularForm('z', { value, polar: enteredPolar }, angleUnit, stepFormatter)]
          : buildPolarFormSteps({ value, polar }, angleUnit, stepFormatter),
        explanation:
          'For z = a + bi, the argument arg z is the angle from the positive real axis, above −180° and at most 180°.',
      },
      formatter,
    );
  },
});
