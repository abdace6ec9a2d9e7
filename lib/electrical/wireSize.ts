import { calculatePercentRatio } from '@/lib/arithmetic/percentage';
import { InputError } from '@/lib/InputError';
import { Decimal, dropGuardDigits, PI } from '@/lib/number/decimal';
import { FOOT, INCH } from '@/lib/units/factors';

import { METRIC_SIZES, WIRES, type Material, type TemperatureRating, type Wire } from './wireTable';

type Supply = 'dc' | 'single-phase' | 'three-phase';

export type WireRun = {
  supply: Supply;
  /** In volts; line to line for three phases. */
  voltage: Decimal;
  /** In amperes. */
  current: Decimal;
  /** One way. */
  lengthMeters: Decimal;
  maxDropPercent: Decimal;
  material: Material;
  temperatureRating: TemperatureRating;
  isContinuous: boolean;
};

/** 'none' means that the smallest listed wire meets both limits. */
export type DecidingLimit = 'none' | 'ampacity' | 'small-conductor' | 'voltage-drop' | 'both';

type WireSelection = {
  wire: Wire;
  /** The smallest wires that meet each limit alone. */
  ampacityWire: Wire;
  voltageDropWire: Wire;
  decidingLimit: DecidingLimit;
};

const CONTINUOUS_LOAD_FACTOR = '1.25';

const DROP_FACTORS: Record<Supply, Decimal> = {
  dc: new Decimal(2),
  'single-phase': new Decimal(2),
  'three-phase': Decimal.sqrt(3),
};

/** A mil in millimeters equals an inch in meters. */
const SQUARE_MILLIMETERS_PER_CIRCULAR_MIL = PI.dividedBy(4).times(INCH.pow(2));

export function calculateRequiredAmpacity({ current, isContinuous }: WireRun): Decimal {
  return isContinuous ? current.times(CONTINUOUS_LOAD_FACTOR) : current;
}

export function getAllowedCurrent(
  { ampacities, smallConductorLimit = Infinity }: Wire,
  run: WireRun,
): number {
  return Math.min(ampacities[run.temperatureRating], smallConductorLimit);
}

export function calculateLengthFeet({ lengthMeters }: WireRun): Decimal {
  return lengthMeters.dividedBy(FOOT);
}

/** Uses the actual current: the continuous-load factor applies to ampacity alone. */
export function calculateVoltageDrop(wire: Wire, run: WireRun) {
  const oneWayResistance = calculateLengthFeet(run).times(wire.ohmsPerKilofoot).dividedBy(1000);
  const volts = DROP_FACTORS[run.supply].times(run.current).times(oneWayResistance);
  return { volts, percent: calculatePercentRatio(volts, run.voltage) };
}

/** In mm². */
export function calculateWireArea({ circularMils }: Wire): Decimal {
  return SQUARE_MILLIMETERS_PER_CIRCULAR_MIL.times(circularMils);
}

/** Returns the smallest metric size, in mm², with at least the area of `wire`. */
export function findMetricSize(wire: Wire): number {
  const area = calculateWireArea(wire);
  return Math.min(...METRIC_SIZES.filter((size) => area.lessThanOrEqualTo(size)));
}

function isCurrentAllowed(allowedCurrent: number, run: WireRun): boolean {
  return dropGuardDigits(calculateRequiredAmpacity(run)).lessThanOrEqualTo(allowedCurrent);
}

function findDecidingLimit(ampacityWire: Wire, voltageDropWire: Wire, run: WireRun): DecidingLimit {
  const wires = WIRES[run.material];
  if (voltageDropWire === ampacityWire) return ampacityWire === wires[0] ? 'none' : 'both';
  if (voltageDropWire.circularMils > ampacityWire.circularMils) return 'voltage-drop';
  const tableWire = wires.find(({ ampacities }) =>
    isCurrentAllowed(ampacities[run.temperatureRating], run),
  );
  return tableWire === ampacityWire ? 'ampacity' : 'small-conductor';
}

/** Returns the smallest wire within both limits, or throws an InputError that names the unmet one. */
export function selectWire(run: WireRun): WireSelection {
  const wires = WIRES[run.material];
  const messageStart = `No listed size is enough. Even ${wires[wires.length - 1].name}`;

  const ampacityWire = wires.find((wire) => isCurrentAllowed(getAllowedCurrent(wire, run), run));
  if (!ampacityWire) throw new InputError(`${messageStart} cannot carry this load.`);

  const voltageDropWire = wires.find((wire) =>
    dropGuardDigits(calculateVoltageDrop(wire, run).percent).lessThanOrEqualTo(run.maxDropPercent),
  );
  if (!voltageDropWire) {
    throw new InputError(`${messageStart} drops too much voltage over this length.`);
  }

  const decidingLimit = findDecidingLimit(ampacityWire, voltageDropWire, run);
  const wire = decidingLimit === 'voltage-drop' ? voltageDropWire : ampacityWire;
  return { wire, ampacityWire, voltageDropWire, decidingLimit };
}
