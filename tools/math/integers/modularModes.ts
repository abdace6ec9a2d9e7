import { createBigIntegerField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import { InputError } from '@/lib/InputError';
import { calculateGcd, getAbsoluteValue } from '@/lib/integers/gcd';
import {
  calculateModularInverse,
  calculateModularPower,
  calculateModulo,
} from '@/lib/integers/modular';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatOperand, formatSuperscript } from '@/lib/text/mathNotation';

/** Throws an InputError that names the common factor when no inverse exists. */
function requireInverse(
  value: bigint,
  modulus: bigint,
  { formatInteger }: NumberFormatter,
): bigint {
  const inverse = calculateModularInverse(value, modulus);
  if (inverse !== null) return inverse;
  throw new InputError(
    `${formatInteger(value)} has no inverse mod ${formatInteger(modulus)}: both are divisible by ${formatInteger(calculateGcd(value, modulus))}`,
  );
}

export const modularPowerMode = createMode({
  id: 'power',
  label: 'Power',
  fields: {
    base: createBigIntegerField({ label: 'Base', initialValue: '4', width: 'half' }),
    exponent: createBigIntegerField({ label: 'Exponent', initialValue: '13', width: 'half' }),
    powerModulus: createBigIntegerField({ label: 'Modulus', initialValue: '497', min: 1 }),
  },
  buildResult({ base, exponent, powerModulus: modulus }, formatter) {
    const { formatInteger } = formatter;
    const isInverted = exponent < 0n;
    const factor = isInverted ? requireInverse(base, modulus, formatter) : base;
    const factorCount = getAbsoluteValue(exponent);
    const powerText = formatInteger(calculateModularPower(factor, factorCount, modulus));
    const modulusText = formatInteger(modulus);
    const inverseStep = `The inverse of ${formatInteger(base)} mod ${modulusText} is ${formatInteger(factor)}`;
    const powerStep = `${formatOperand(formatInteger(factor))}${formatSuperscript(factorCount)} mod ${modulusText} = ${powerText}`;
    return {
      primary: { label: 'Modular power', value: powerText },
      formula: 'baseⁿ mod modulus, with exponent n',
      steps: isInverted ? [inverseStep, powerStep] : [powerStep],
      explanation:
        'The power is built by repeated squaring, keeping only the remainder each time. A negative exponent raises the inverse of the base.',
    };
  },
});

export const modularInverseMode = createMode({
  id: 'inverse',
  label: 'Inverse',
  fields: {
    value: createBigIntegerField({ label: 'Number', initialValue: '17' }),
    inverseModulus: createBigIntegerField({ label: 'Modulus', initialValue: '3120', min: 2 }),
  },
  buildResult({ value, inverseModulus: modulus }, formatter) {
    const { formatInteger } = formatter;
    const inverse = requireInverse(value, modulus, formatter);
    const product = value * inverse;
    return {
      primary: { label: 'Modular inverse', value: formatInteger(inverse) },
      formula: '(number × inverse) mod modulus = 1',
      steps: [
        `${formatInteger(value)} × ${formatInteger(inverse)} = ${formatInteger(product)}`,
        `${formatInteger(product)} mod ${formatInteger(modulus)} = ${formatInteger(calculateModulo(product, modulus))}`,
      ],
      explanation:
        'The extended Euclidean algorithm finds the inverse. It exists only when the number and the modulus share no factor.',
    };
  },
});
