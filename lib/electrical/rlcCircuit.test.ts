import { Decimal } from '@/lib/number/decimal';

import { calculateImpedance, calculateResonance } from './rlcCircuit';
import { sampleImpedance } from './sampleImpedance';

function createCircuit(topology, resistance, inductance = '0.01', capacitance = '1e-6') {
  return {
    topology,
    resistance: new Decimal(resistance),
    inductance: new Decimal(inductance),
    capacitance: new Decimal(capacitance),
  };
}

describe('calculateResonance', () => {
  it.each([
    ['series', 'frequency', '1591.549431'],
    ['series', 'qualityFactor', '10'],
    ['series', 'bandwidth', '159.1549431'],
    ['series', 'lowerCutoff', '1513.960154'],
    ['series', 'upperCutoff', '1673.115097'],
    ['series', 'dampingRatio', '0.05'],
    ['parallel', 'qualityFactor', '0.1'],
    ['parallel', 'bandwidth', '15915.49431'],
  ])('gives the %s circuit a %s of %s', (topology, key, expected) => {
    const actual = calculateResonance(createCircuit(topology, 10))[key];
    expect(actual.toSignificantDigits(10).toString()).toBe(expected);
  });

  it.each([
    ['series', '0', 'undamped'],
    ['series', '199.99999999999999999999', 'underdamped'],
    ['series', '200', 'critical'],
    ['series', '200.00000000000000000001', 'overdamped'],
    ['parallel', '49', 'overdamped'],
    ['parallel', '50', 'critical'],
    ['parallel', '51', 'underdamped'],
  ])('classifies the %s circuit of %s Ω as %s', (topology, resistance, expected) => {
    expect(calculateResonance(createCircuit(topology, resistance)).damping).toBe(expected);
  });

  it('detects critical damping when the resistance is a repeating decimal', () => {
    expect(calculateResonance(createCircuit('series', Decimal.div(2, 3), '1', '9')).damping).toBe(
      'critical',
    );
  });

  it('returns no quality factor for a lossless circuit', () => {
    expect(calculateResonance(createCircuit('series', 0)).qualityFactor).toBeNull();
  });

  it('rejects 0 Ω in parallel', () => {
    expect(() => calculateResonance(createCircuit('parallel', 0))).toThrow('short circuit');
  });
});

describe('calculateImpedance', () => {
  it.each([
    ['series', ['96.84078516', '-84.07294187']],
    ['parallel', ['9.953929650', '5.501932529']],
  ])('returns the modulus and phase of the %s circuit at 1 kHz', (topology, expected) => {
    const { modulus, angleDegrees } = calculateImpedance(
      createCircuit(topology, 10),
      new Decimal(1000),
    );
    expect([modulus.toPrecision(10), angleDegrees.toPrecision(10)]).toEqual(expected);
  });

  it.each([
    ['series', '10'],
    ['series', '0'],
    ['parallel', '10'],
  ])('equals the resistance at the resonance of the %s circuit of %s Ω', (topology, resistance) => {
    const circuit = createCircuit(topology, resistance, '0.003');
    const { modulus, angleDegrees } = calculateImpedance(
      circuit,
      calculateResonance(circuit).frequency,
    );
    expect([modulus.toString(), angleDegrees.toString()]).toEqual([resistance, '0']);
  });
});

describe('sampleImpedance', () => {
  it.each(['series', 'parallel'])(
    'agrees with the decimal impedance of the %s circuit',
    (topology) => {
      const circuit = createCircuit(topology, 10);
      const [{ x, y }] = sampleImpedance(circuit, calculateResonance(circuit));
      expect(y).toBeCloseTo(calculateImpedance(circuit, new Decimal(x)).modulus.toNumber(), 8);
    },
  );

  it('leaves a gap only at the resonance of a lossless circuit', () => {
    const circuit = createCircuit('series', 0);
    const gaps = sampleImpedance(circuit, calculateResonance(circuit)).filter(({ y }) =>
      Number.isNaN(y),
    );
    expect(gaps).toMatchObject([{ frequencyRatio: 1 }]);
  });
});
