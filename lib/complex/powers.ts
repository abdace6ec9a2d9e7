import { createRange } from '@/lib/createRange';
import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

import {
  calculateSquaredModulus,
  createComplex,
  divideComplex,
  multiplyComplex,
  type Complex,
} from './complex';
import { convertFromPolar, convertToPolar, type Polar } from './polar';

type ComplexRoot = { value: Complex; polar: Polar };

/** The angle of `polarPower` is not reduced to one turn. */
export type ComplexPower = { value: Complex; polarBase: Polar; polarPower: Polar };

const ONE = createComplex(1, 0);
const MIN_AXIS_OFFSET_DEGREES = 0.001;

function raiseToInteger(base: Complex, exponent: number): Complex {
  if (exponent === 0) return ONE;
  if (exponent < 0) return divideComplex(ONE, raiseToInteger(base, -exponent));
  const halfPower = raiseToInteger(base, Math.floor(exponent / 2));
  const evenPower = multiplyComplex(halfPower, halfPower);
  return exponent % 2 === 0 ? evenPower : multiplyComplex(evenPower, base);
}

function raisePolar({ modulus, angleDegrees }: Polar, exponent: Decimal): Polar {
  return { modulus: modulus.pow(exponent), angleDegrees: angleDegrees.times(exponent) };
}

/** Returns the principal value when `exponent` is no integer. */
export function raiseComplex(base: Complex, exponent: Decimal): ComplexPower {
  if (calculateSquaredModulus(base).isZero() && exponent.lessThanOrEqualTo(0)) {
    throw new InputError('0 can only be raised to a positive power');
  }
  const polarBase = convertToPolar(base);
  const polarPower = raisePolar(polarBase, exponent);
  const value = exponent.isInteger()
    ? raiseToInteger(base, exponent.toNumber())
    : convertFromPolar(polarPower);
  return { value, polarBase, polarPower };
}

/**
 * Reduces the angle of `polarPower` to the principal argument, which saves an arctangent.
 * Next to the real axis that would cancel digits, so there the argument comes from `value`.
 */
export function findPrincipalPolar({ value, polarPower }: ComplexPower): Polar {
  const { modulus, angleDegrees } = polarPower;
  const axisOffset = angleDegrees.minus(angleDegrees.toNearest(180));
  if (axisOffset.abs().lessThan(MIN_AXIS_OFFSET_DEGREES)) return convertToPolar(value);
  return { modulus, angleDegrees: angleDegrees.minus(angleDegrees.toNearest(360)) };
}

/** Returns all `degree` roots of `radicand`, counterclockwise from the principal root. */
export function findComplexRoots(radicand: Polar, degree: number): ComplexRoot[] {
  const modulus = radicand.modulus.pow(Decimal.div(1, degree));
  const polarRoots = createRange(degree).map((index) => ({
    modulus,
    angleDegrees: radicand.angleDegrees.plus(360 * index).dividedBy(degree),
  }));

  // A multiplication per root is much faster than a sine and a cosine per root.
  const rotation = convertFromPolar({
    modulus: new Decimal(1),
    angleDegrees: Decimal.div(360, degree),
  });
  const values = [convertFromPolar(polarRoots[0])];
  while (values.length < degree) values.push(multiplyComplex(values[values.length - 1], rotation));

  return polarRoots.map((polar, index) => ({ value: values[index], polar }));
}
