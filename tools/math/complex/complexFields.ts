import { mapField, showWhen, type FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createFractionField } from '@/components/form/fields/fractionField';
import { createNumberField } from '@/components/form/fields/numberFields';
import type { Complex } from '@/lib/complex/complex';
import {
  convertAngle,
  convertFromPolar,
  type Polar,
  type PolarAngleUnit,
} from '@/lib/complex/polar';
import type { Decimal } from '@/lib/number/decimal';
import { convertToDecimal } from '@/lib/rational/fraction';

const MAX_ANGLE = 1_000_000;

function createFormField(label: string) {
  return createChoiceField({
    label,
    options: [
      { value: 'rectangular', label: 'Rectangular' },
      { value: 'polar', label: 'Polar' },
    ],
  });
}

function createPartField(formFieldName: string, label: string, initialValue: string) {
  return showWhen(
    formFieldName,
    ['rectangular'],
    createNumberField({ label, initialValue, width: 'half' }),
  );
}

function createModulusField(formFieldName: string, label: string, initialValue: string) {
  return showWhen(
    formFieldName,
    ['polar'],
    createNumberField({ label, initialValue, min: 0, width: 'half' }),
  );
}

/** A fraction field, so that the keyboard can type the 1/3 of π/3. */
function createAngleField(formFieldName: string, label: string, initialValue: string) {
  const field = createFractionField({
    label,
    initialValue,
    min: -MAX_ANGLE,
    max: MAX_ANGLE,
    width: 'half',
  });
  return showWhen(formFieldName, ['polar'], mapField(field, convertToDecimal));
}

export const firstOperandFields = {
  firstForm: createFormField('Number z'),
  firstReal: createPartField('firstForm', 'Real z', '3'),
  firstImaginary: createPartField('firstForm', 'Imaginary z', '4'),
  firstModulus: createModulusField('firstForm', 'Modulus z', '2'),
  firstAngle: createAngleField('firstForm', 'Angle z', '60'),
};

export const secondOperandFields = {
  secondForm: createFormField('Number w'),
  secondReal: createPartField('secondForm', 'Real w', '1'),
  secondImaginary: createPartField('secondForm', 'Imaginary w', '-2'),
  secondModulus: createModulusField('secondForm', 'Modulus w', '3'),
  secondAngle: createAngleField('secondForm', 'Angle w', '30'),
};

export const angleUnitField = createChoiceField<PolarAngleUnit>({
  label: 'Angle unit',
  options: [
    { value: 'deg', label: 'Degrees' },
    { value: 'rad', label: 'Radians' },
    { value: 'pi', label: '× π rad' },
  ],
});

/** `polar` is the entered polar form, or null for a number entered in rectangular form. */
export type Operand = { value: Complex; polar: Polar | null };

type AngleUnitValue = { angleUnit: PolarAngleUnit };

/** The two values of the hidden form are null. */
function readOperand(
  [real, imaginary, modulus, angle]: readonly (Decimal | null)[],
  angleUnit: PolarAngleUnit,
): Operand {
  if (real && imaginary) return { value: { real, imaginary }, polar: null };
  if (modulus && angle) {
    const polar = { modulus, angleDegrees: convertAngle(angle, angleUnit, 'deg') };
    return { value: convertFromPolar(polar), polar };
  }
  throw new Error('An operand needs either real and imaginary, or modulus and angle');
}

export function readFirstOperand(
  values: FieldValues<typeof firstOperandFields> & AngleUnitValue,
): Operand {
  const { firstReal, firstImaginary, firstModulus, firstAngle, angleUnit } = values;
  return readOperand([firstReal, firstImaginary, firstModulus, firstAngle], angleUnit);
}

export function readSecondOperand(
  values: FieldValues<typeof secondOperandFields> & AngleUnitValue,
): Operand {
  const { secondReal, secondImaginary, secondModulus, secondAngle, angleUnit } = values;
  return readOperand([secondReal, secondImaginary, secondModulus, secondAngle], angleUnit);
}
