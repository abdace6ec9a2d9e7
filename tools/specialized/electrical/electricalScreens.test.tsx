import { screen } from '@testing-library/react-native';

import {
  fillFields,
  getFieldError,
  getResultText,
  pickOption,
  renderTool,
  selectOption,
  toggleSwitch,
} from '@/tests/toolScreen';

describe('ohms-law', () => {
  it('shows 1.5 A and 18 W for 12 V and 8 Ω', async () => {
    await renderTool('ohms-law');
    expect(['Current', 'Power'].map(getResultText)).toEqual(['1.5 A', '18 W']);
  });

  it('shows the steps with the entered values', async () => {
    await renderTool('ohms-law');
    expect(screen.getByText('P = (12 V)² ÷ 8 Ω = 18 W')).toBeOnTheScreen();
  });
});

describe('rlc-circuit', () => {
  beforeEach(() => renderTool('rlc-circuit'));

  it('shows the resonance of 10 Ω, 10 mH and 1 µF in series', () => {
    expect(['Resonant frequency', 'Q factor'].map(getResultText)).toEqual([
      '1.5915494309 kHz',
      '10',
    ]);
  });

  it('shows the impedance at the entered frequency', () => {
    fillFields({ Frequency: '1000' });
    expect(getResultText('Impedance')).toMatch(/^96\.840785\d* Ω$/);
  });

  it('draws the parallel circuit', () => {
    selectOption('Parallel');
    expect(
      screen.getByRole('img', { name: 'Parallel circuit of 10 Ω, 10 mH, 1 µF' }),
    ).toBeOnTheScreen();
  });

  it('shows an unlimited Q for 0 Ω', () => {
    fillFields({ Resistance: '0' });
    expect(getResultText('Q factor')).toBe('Unlimited');
  });
});

describe('wire-size', () => {
  beforeEach(() => renderTool('wire-size'));

  it('shows 8 AWG for 120 V, 20 A and 100 ft', () => {
    expect(['Wire size', 'Metric size', 'Actual drop'].map(getResultText)).toEqual([
      '8 AWG',
      '10 mm²',
      '3.112 V (2.59%)',
    ]);
  });

  it('names the deciding limit', () => {
    expect(screen.getByText('Voltage drop decided the size')).toBeOnTheScreen();
  });

  it('shows 12 AWG at 10 ft', () => {
    fillFields({ 'One-way length': '10' });
    expect(getResultText('Wire size')).toBe('12 AWG');
  });

  it('shows 10 AWG for a continuous load at 10 ft', () => {
    fillFields({ 'One-way length': '10' });
    toggleSwitch('Continuous load');
    expect(getResultText('Wire size')).toBe('10 AWG');
  });

  it('reports that no listed size is enough', () => {
    fillFields({ Current: '400' });
    expect(screen.getByTestId('result-message')).toHaveTextContent(/No listed size is enough/);
  });
});

describe('capacitor-code', () => {
  beforeEach(() => renderTool('capacitor-code'));

  it('shows 100 nF ±10% for 104K', () => {
    expect(getResultText('Capacitance')).toBe('100 nF ±10%');
  });

  it('shows 4.7 pF for 479', () => {
    fillFields({ Code: '479' });
    expect(getResultText('Capacitance')).toBe('4.7 pF');
  });

  it('shows the error of an invalid code under its field', () => {
    fillFields({ Code: '104X' });
    expect(getFieldError('marking')).toMatch('Unknown tolerance letter X');
  });

  it('shows 104K for 100 nF ±10%', () => {
    selectOption('Value to code');
    expect(getResultText('Code')).toBe('104K');
  });
});

describe('resistor-code', () => {
  beforeEach(() => renderTool('resistor-code'));

  it('shows 4.7 kΩ ±5% for yellow, violet, red and gold', () => {
    expect(getResultText('Resistance')).toBe('4.7 kΩ ±5%');
  });

  it('reads the third digit of five bands', () => {
    selectOption('5');
    pickOption('Third digit', 'Green');
    expect(getResultText('Resistance')).toBe('47.5 kΩ ±5%');
  });

  it('reads the temperature coefficient of six bands', () => {
    selectOption('6');
    pickOption('Temperature', 'Red');
    expect(getResultText('Temperature coefficient')).toBe('50 ppm/K');
  });

  it('shows the colors of 4.7 kΩ ±5%', () => {
    selectOption('Value to colors');
    expect(getResultText('Colors')).toBe('Yellow, Violet, Red, Gold');
  });
});
