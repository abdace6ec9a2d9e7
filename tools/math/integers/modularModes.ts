import { createBigIntegerField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import { InputError } from '@/lib/InputError';
import { calculateGcd, getAbsoluteValue } from '@/lib/integers/gcd';
import { calculateModularInverse, calculateModularPower } from '@/lib/integers/modular';
import { buildModularInverseSteps, buildModularPowerSteps } from '@/lib/integers/modularSteps';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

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
    const power = calculateModularPower(factor, factorCount, modulus);
    const inverseStep = `The inverse of ${formatInteger(base)} mod ${formatInteger(modulus)} is ${formatInteger(factor)}`;
    return {
      primary: { label: 'Modular power', value: formatInteger(power) },
      formula: 'baseⁿ mod modulus, with exponent n',
      steps: [
        ...(isInverted ? [inverseStep] : []),
        ...buildModularPowerSteps(
          { base: factor, exponent: factorCount, modulus, power },
          formatter,
        ),
      ],
      explanation:
        'The power is built by repeated squaring, keeping only the remainder each time. A negative exponent raises the inverse of the base.',
    };
  },
});

export const modularInverseMode = createMode({
  id: 'inverse',
  label: 'Inverse',
  fields: {
    value: createBigIntegerField({ label: 'Number', initialValue: '17', width: 'half' }),
    inverseModulus: createBigIntegerField({
      label: 'Modulus',
      initialValue: '3120',
      min: 2,
      width: 'half',
    }),
  },
  buildResult({ value, inverseModulus: modulus }, formatter) {
    const inverse = requireInverse(value, modulus, formatter);
    return {
      primary: { label: 'Modular inverse', value: formatter.formatInteger(inverse) },
      formula: '(number × inverse) mod modulus = 1',
      steps: buildModularInverseSteps({ value, modulus, inverse }, formatter),
      explanation:
        'The extended Euclidean algorithm finds the inverse. It exists only when the number and the modulus share no factor but 1.',
    };
  },
});
