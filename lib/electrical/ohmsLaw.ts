import { InputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';

export const CIRCUIT_QUANTITIES = ['voltage', 'current', 'resistance', 'power'] as const;

export type CircuitQuantity = (typeof CIRCUIT_QUANTITIES)[number];

/** In volts, amperes, ohms and watts. */
type CircuitValues = Record<CircuitQuantity, Decimal>;

function divideBy(dividend: Decimal, divisor: Decimal, divisorName: CircuitQuantity): Decimal {
  if (divisor.isZero()) {
    throw new InputError(
      `Enter more than 0: the formula divides by the ${divisorName}`,
      divisorName,
    );
  }
  return dividend.dividedBy(divisor);
}

function solveWithoutPower(known: Partial<CircuitValues>): Omit<CircuitValues, 'power'> {
  const { voltage, current, resistance, power } = known;
  if (voltage && resistance) {
    return { voltage, resistance, current: divideBy(voltage, resistance, 'resistance') };
  }
  if (voltage && current) {
    return { voltage, current, resistance: divideBy(voltage, current, 'current') };
  }
  if (current && resistance) return { current, resistance, voltage: current.times(resistance) };
  if (power && voltage) {
    return {
      voltage,
      current: divideBy(power, voltage, 'voltage'),
      resistance: divideBy(voltage.pow(2), power, 'power'),
    };
  }
  if (power && current) {
    return solveWithoutPower({ current, voltage: divideBy(power, current, 'current') });
  }
  if (power && resistance) {
    return solveWithoutPower({ resistance, voltage: power.times(resistance).squareRoot() });
  }
  throw new RangeError(`known must hold two values, received [${Object.keys(known).join(', ')}]`);
}

/** Derives all four values from any two non-negative ones. */
export function solveOhmsLaw(known: Partial<CircuitValues>): CircuitValues {
  const { voltage, current, resistance } = solveWithoutPower(known);
  return { voltage, current, resistance, power: voltage.times(current) };
}
