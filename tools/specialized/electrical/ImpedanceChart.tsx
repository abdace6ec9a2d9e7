import { LineChart } from '@/components/charts/LineChart';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatCompactValue } from '@/lib/electrical/formatElectricalValue';
import { calculateImpedance, type Resonance, type RlcCircuit } from '@/lib/electrical/rlcCircuit';
import { sampleImpedance } from '@/lib/electrical/sampleImpedance';

type ImpedanceChartProps = { circuit: RlcCircuit; resonance: Resonance };

export function ImpedanceChart({ circuit, resonance }: ImpedanceChartProps) {
  const formatter = useNumberFormatter();
  const samples = sampleImpedance(circuit, resonance);
  const extremum = circuit.topology === 'series' ? 'lowest' : 'highest';

  function formatReadout(sampleIndex: number): string {
    const frequency = resonance.frequency.times(samples[sampleIndex].frequencyRatio);
    const { modulus, angleDegrees } = calculateImpedance(circuit, frequency);
    return `${formatCompactValue(modulus, 'Ω', formatter)} at ${formatCompactValue(frequency, 'Hz', formatter)}, phase ${formatter.formatFixed(angleDegrees, 1)}°`;
  }

  return (
    <LineChart
      title="Impedance curve"
      summary={`The impedance is ${extremum} at ${formatCompactValue(resonance.frequency, 'Hz', formatter)}, where it is ${formatCompactValue(circuit.resistance, 'Ω', formatter)}`}
      series={[{ label: 'Impedance (Ω)', accent: 'violet', shape: 'line', points: samples }]}
      xAxis={{ label: 'Frequency (Hz)', isLogarithmic: true }}
      yAxis={{ isLogarithmic: true }}
      formatReadout={formatReadout}
    />
  );
}
