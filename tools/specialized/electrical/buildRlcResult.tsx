import type { ResultItem, ToolResult } from '@/components/results/toolResult';
import { formatResultValue } from '@/lib/electrical/formatElectricalValue';
import {
  calculateImpedance,
  calculateReactances,
  calculateResonance,
  type Damping,
  type RlcCircuit,
  type Topology,
} from '@/lib/electrical/rlcCircuit';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { CircuitDiagram } from './CircuitDiagram';
import { ImpedanceChart } from './ImpedanceChart';

const DAMPING_CAPTIONS: Record<Damping, string> = {
  undamped: 'Undamped: it oscillates without loss',
  underdamped: 'Underdamped: it rings as it settles',
  critical: 'Critically damped: it settles fastest without ringing',
  overdamped: 'Overdamped: it settles without ringing',
};

const FORMULAS: Record<Topology, string[]> = {
  series: ['Q = √(L ÷ C) ÷ R', 'Z = R + jωL + 1 ÷ (jωC)'],
  parallel: ['Q = R × √(C ÷ L)', '1 ÷ Z = 1 ÷ R + 1 ÷ (jωL) + jωC'],
};

function buildImpedanceItems(
  circuit: RlcCircuit,
  frequency: Decimal,
  formatter: NumberFormatter,
): ResultItem[] {
  const { modulus, angleDegrees } = calculateImpedance(circuit, frequency);
  const { inductive, capacitive } = calculateReactances(circuit, frequency);
  return [
    { label: 'Impedance', value: formatResultValue(modulus, 'Ω', formatter) },
    { label: 'Phase', value: `${formatter.formatNumber(angleDegrees)}°` },
    { label: 'Inductive reactance', value: formatResultValue(inductive, 'Ω', formatter) },
    { label: 'Capacitive reactance', value: formatResultValue(capacitive, 'Ω', formatter) },
  ];
}

export function buildRlcResult(
  circuit: RlcCircuit,
  frequency: Decimal | undefined,
  formatter: NumberFormatter,
): ToolResult {
  const { formatNumber } = formatter;
  const formatFrequency = (hertz: Decimal) => formatResultValue(hertz, 'Hz', formatter);
  const resonance = calculateResonance(circuit);
  const { qualityFactor } = resonance;
  return {
    primary: { label: 'Resonant frequency', value: formatFrequency(resonance.frequency) },
    caption: DAMPING_CAPTIONS[resonance.damping],
    tiles: [
      { label: 'Q factor', value: qualityFactor ? formatNumber(qualityFactor) : 'Unlimited' },
      { label: 'Bandwidth', value: formatFrequency(resonance.bandwidth) },
    ],
    notes: frequency ? [] : ['Enter a frequency to see the impedance and phase there.'],
    details: [
      ...(frequency ? buildImpedanceItems(circuit, frequency, formatter) : []),
      { label: 'Damping ratio', value: formatNumber(resonance.dampingRatio) },
      { label: 'Lower cutoff', value: formatFrequency(resonance.lowerCutoff) },
      { label: 'Upper cutoff', value: formatFrequency(resonance.upperCutoff) },
      {
        label: 'Resonance in rad/s',
        value: formatResultValue(resonance.angularFrequency, 'rad/s', formatter),
      },
    ],
    content: (
      <>
        <CircuitDiagram circuit={circuit} />
        <ImpedanceChart circuit={circuit} resonance={resonance} />
      </>
    ),
    formula: [
      'f₀ = 1 ÷ (2π × √(L × C))',
      ...FORMULAS[circuit.topology],
      'Bandwidth = f₀ ÷ Q',
      'Damping ratio = 1 ÷ (2 × Q)',
    ].join('\n'),
    explanation:
      'The components are ideal, and ω is 2π times the frequency. The cutoffs are the half-power (−3 dB) frequencies. A positive phase is inductive: the voltage leads the current.',
  };
}
