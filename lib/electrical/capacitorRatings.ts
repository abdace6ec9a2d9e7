import { calculatePercentOf } from '@/lib/arithmetic/percentage';
import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

export type CapacitorTolerance = { plus: number; minus: number; unit: '%' | 'pF' };

/** IEC 60062 letters, as the deviations above and below the nominal value. */
const DEVIATIONS: Record<string, [number, number] | undefined> = {
  B: [0.1, 0.1],
  C: [0.25, 0.25],
  D: [0.5, 0.5],
  F: [1, 1],
  G: [2, 2],
  H: [3, 3],
  J: [5, 5],
  K: [10, 10],
  M: [20, 20],
  Z: [80, 20],
};

const TOLERANCE_LETTERS = Object.keys(DEVIATIONS);

/** Up to MAX_ABSOLUTE_PICOFARADS, these letters count picofarads instead of percent. */
const ABSOLUTE_LETTERS = ['B', 'C', 'D', 'F', 'G'];
const MAX_ABSOLUTE_PICOFARADS = 10;

/** EIA and JIS voltage codes, in volts DC. */
const RATED_VOLTAGES: Record<string, number | undefined> = {
  '0E': 2.5,
  '0G': 4,
  '0L': 5.5,
  '0J': 6.3,
  '1A': 10,
  '1C': 16,
  '1D': 20,
  '1E': 25,
  '1V': 35,
  '1G': 40,
  '1H': 50,
  '1J': 63,
  '1K': 80,
  '2A': 100,
  '2Q': 110,
  '2B': 125,
  '2C': 160,
  '2Z': 180,
  '2D': 200,
  '2P': 220,
  '2E': 250,
  '2F': 315,
  '2V': 350,
  '2G': 400,
  '2W': 450,
  '2H': 500,
  '2J': 630,
  '2K': 800,
  '3A': 1000,
  '3B': 1250,
  '3C': 1600,
  '3D': 2000,
  '3E': 2500,
};

export function getTolerance(letter: string, picofarads: Decimal): CapacitorTolerance {
  const deviations = DEVIATIONS[letter];
  if (!deviations) {
    throw new InputError(
      `Unknown tolerance letter ${letter}. Use one of ${TOLERANCE_LETTERS.join(', ')}.`,
    );
  }
  const [plus, minus] = deviations;
  const isAbsolute =
    ABSOLUTE_LETTERS.includes(letter) && picofarads.lessThanOrEqualTo(MAX_ABSOLUTE_PICOFARADS);
  return { plus, minus, unit: isAbsolute ? 'pF' : '%' };
}

/** Returns the least and the greatest capacitance within `tolerance`, in picofarads. */
export function calculateCapacitanceRange(
  picofarads: Decimal,
  { plus, minus, unit }: CapacitorTolerance,
): Decimal[] {
  const convertDeviation = (deviation: number) =>
    unit === 'pF' ? deviation : calculatePercentOf(new Decimal(deviation), picofarads);
  return [
    picofarads.minus(convertDeviation(minus)).clampedTo(0, picofarads),
    picofarads.plus(convertDeviation(plus)),
  ];
}

export function getRatedVoltage(voltageCode: string): number {
  const ratedVoltage = RATED_VOLTAGES[voltageCode];
  if (ratedVoltage === undefined) {
    throw new InputError(`Unknown voltage code ${voltageCode}. Enter the code without it.`);
  }
  return ratedVoltage;
}
