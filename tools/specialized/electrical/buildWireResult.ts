import type { ToolResult } from '@/components/results/toolResult';
import { formatCompactValue } from '@/lib/electrical/formatElectricalValue';
import {
  calculateLengthFeet,
  calculateRequiredAmpacity,
  calculateVoltageDrop,
  calculateWireArea,
  findMetricSize,
  getAllowedCurrent,
  selectWire,
  type DecidingLimit,
  type WireRun,
} from '@/lib/electrical/wireSize';
import type { Wire } from '@/lib/electrical/wireTable';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatWithSiPrefix } from '@/lib/units/formatWithSiPrefix';

const CAPTIONS: Record<DecidingLimit, string> = {
  none: 'The smallest listed size meets both limits',
  ampacity: 'Ampacity decided the size',
  'small-conductor': 'Ampacity decided the size, by the small-conductor limit',
  'voltage-drop': 'Voltage drop decided the size',
  both: 'Ampacity and voltage drop both need this size',
};

const ASSUMPTIONS_NOTE =
  'Assumes 30 °C (86 °F) air and at most three current-carrying conductors in a cable or conduit. Hotter or more crowded runs may need a larger wire.';

const TERMINAL_NOTE =
  'Most terminals and breakers are rated 60 °C or 75 °C. Use the lowest rating in the circuit, even with 90 °C wire.';

const THREE_PHASE_NOTE = 'Enter the line-to-line voltage, such as 208 V, 400 V or 480 V.';

/** `isMetric` says that the length was entered in meters or kilometers. */
type EnteredRun = WireRun & { isMetric: boolean };

function listNotes({ supply, temperatureRating }: WireRun): string[] {
  return [
    ...(supply === 'three-phase' ? [THREE_PHASE_NOTE] : []),
    ...(temperatureRating === '90' ? [TERMINAL_NOTE] : []),
    ASSUMPTIONS_NOTE,
  ];
}

function formatDropFactor({ supply }: WireRun): string {
  return supply === 'three-phase' ? '√3' : '2';
}

function buildSteps(wire: Wire, run: EnteredRun, formatter: NumberFormatter): string[] {
  const { formatExact, formatNumber, formatInteger } = formatter;
  const { temperatureRating } = run;
  const currentText = `${formatExact(run.current)} A`;
  const loadText = run.isContinuous
    ? `${currentText} × 125% = ${formatExact(calculateRequiredAmpacity(run))} A`
    : currentText;
  const limitText = wire.smallConductorLimit
    ? `; its small-conductor limit is ${wire.smallConductorLimit} A`
    : '';
  const resistanceText = `${formatExact(wire.ohmsPerKilofoot)} Ω ÷ ${formatInteger(1000)} ft`;
  const feetText = `${formatNumber(calculateLengthFeet(run), 2)} ft`;
  const dropText = formatCompactValue(calculateVoltageDrop(wire, run).volts, 'V', formatter);
  return [
    `Required ampacity = ${loadText}`,
    `${wire.name} ${run.material} is rated ${wire.ampacities[temperatureRating]} A at ${temperatureRating} °C${limitText}`,
    ...(run.isMetric ? [`Length = ${formatExact(run.lengthMeters)} m ≈ ${feetText}`] : []),
    `Drop = ${formatDropFactor(run)} × ${currentText} × ${feetText} × ${resistanceText} ≈ ${dropText}`,
  ];
}

export function buildWireResult(run: EnteredRun, formatter: NumberFormatter): ToolResult {
  const { formatExact, formatNumber, formatSignificant } = formatter;
  const { wire, ampacityWire, voltageDropWire, decidingLimit } = selectWire(run);
  const drop = calculateVoltageDrop(wire, run);
  const metricText = `${formatExact(findMetricSize(wire))} mm²`;
  return {
    // The result bar and Copy result have only the primary value.
    primary: {
      label: 'Wire size',
      value: run.isMetric ? `${wire.name} or ${metricText}` : wire.name,
    },
    caption: CAPTIONS[decidingLimit],
    tiles: [
      ...(run.isMetric ? [] : [{ label: 'Metric size', value: metricText }]),
      {
        label: 'Actual drop',
        value: `${formatCompactValue(drop.volts, 'V', formatter)} (${formatSignificant(drop.percent, 3)}%)`,
      },
    ],
    notes: listNotes(run),
    details: [
      { label: 'Size for ampacity', value: ampacityWire.name },
      { label: 'Size for voltage drop', value: voltageDropWire.name },
      {
        label: 'Required ampacity',
        value: formatWithSiPrefix(calculateRequiredAmpacity(run), 'A', formatExact),
      },
      { label: `Allowed on ${wire.name}`, value: `${formatExact(getAllowedCurrent(wire, run))} A` },
      { label: `Area of ${wire.name}`, value: `${formatNumber(calculateWireArea(wire), 2)} mm²` },
      {
        label: 'Voltage at the load',
        value: formatCompactValue(run.voltage.minus(drop.volts), 'V', formatter),
      },
    ],
    formula: `Ampacity ≥ current (× 125% if continuous)\nDrop = ${formatDropFactor(run)} × current × length × resistance per length`,
    steps: buildSteps(wire, run, formatter),
    explanation:
      'Ampacities follow Table 310.16 of the 2023 US National Electrical Code, with the small-conductor limits of 240.4(D). The drop uses the DC resistance of stranded wire at 75 °C and leaves out reactance, so a large AC feeder or a motor may drop more. The metric size is the next one with at least the same area; it is not checked against IEC ampacities.',
  };
}
