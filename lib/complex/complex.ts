import { CalculationError } from '@/lib/CalculationError';
import {
  addWithoutResidue,
  Decimal,
  subtractWithoutResidue,
  type DecimalValue,
} from '@/lib/number/decimal';

export type Complex = { real: Decimal; imaginary: Decimal };

export function createComplex(real: DecimalValue, imaginary: DecimalValue): Complex {
  return { real: new Decimal(real), imaginary: new Decimal(imaginary) };
}

export function calculateSquaredModulus({ real, imaginary }: Complex): Decimal {
  return real.times(real).plus(imaginary.times(imaginary));
}

export function conjugateComplex({ real, imaginary }: Complex): Complex {
  return { real, imaginary: imaginary.negated() };
}

export function addComplex(left: Complex, right: Complex): Complex {
  return {
    real: addWithoutResidue(left.real, right.real),
    imaginary: addWithoutResidue(left.imaginary, right.imaginary),
  };
}

export function subtractComplex(left: Complex, right: Complex): Complex {
  return addComplex(left, { real: right.real.negated(), imaginary: right.imaginary.negated() });
}

export function multiplyComplex(left: Complex, right: Complex): Complex {
  return {
    real: subtractWithoutResidue(
      left.real.times(right.real),
      left.imaginary.times(right.imaginary),
    ),
    imaginary: addWithoutResidue(
      left.real.times(right.imaginary),
      left.imaginary.times(right.real),
    ),
  };
}

export function divideComplex(dividend: Complex, divisor: Complex): Complex {
  const denominator = calculateSquaredModulus(divisor);
  if (denominator.isZero()) throw new CalculationError('division-by-zero');
  const { real, imaginary } = multiplyComplex(dividend, conjugateComplex(divisor));
  return { real: real.dividedBy(denominator), imaginary: imaginary.dividedBy(denominator) };
}
