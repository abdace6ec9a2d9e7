import { screen } from '@testing-library/react-native';

import {
  copyToClipboard,
  fillFields,
  getResultText,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

describe('equation solver', () => {
  beforeEach(() => renderTool('equation-solver'));

  it('opens on x² − 3x + 2', () => {
    expect(getResultText('Roots')).toBe('1, 2');
  });

  it('shows the radical form of irrational roots', () => {
    fillFields({ b: '-1', c: '-1' });
    expect(getResultText('Radical form')).toBe('(1 ± √5)/2');
  });

  it('notes a zero leading coefficient', () => {
    fillFields({ a: '0' });
    expect(
      screen.getByText('Because a is 0, this is solved as a linear equation.'),
    ).toBeOnTheScreen();
  });

  it.each([
    [{ a: '1', b: '0', c: '0', d: '-8' }, '2, −1 ± 1.7320508076i'],
    [{ a: '1', b: '-3', c: '3', d: '-1' }, '1 (three times)'],
  ])('solves the cubic %j', (inputs, expected) => {
    selectOption('Cubic');
    fillFields(inputs);
    expect(getResultText('Roots')).toBe(expected);
  });

  it.each([
    ['Linear', { a: '2/3', b: '-1' }, '3/2'],
    ['Linear', { a: '0', b: '1' }, 'No solution'],
    ['Linear', { a: '0', b: '0' }, 'Infinitely many solutions'],
    ['2 unknowns', {}, 'x = 3\ny = 2'],
    ['2 unknowns', { 'b₂ (y)': '6' }, 'No solution'],
    ['3 unknowns', {}, 'x = 1\ny = 2\nz = 3'],
  ])('solves mode %s with %j', (mode, inputs, expected) => {
    selectOption(mode);
    fillFields(inputs);
    expect(getResultText('Solution')).toBe(expected);
  });

  it('shows the general solution of dependent equations', () => {
    selectOption('2 unknowns');
    fillFields({ 'b₂ (y)': '6', 'c₂ (=)': '21' });
    expect(getResultText('Infinitely many solutions')).toBe('x = 7 − 2y\ny = any number');
  });
});

describe('complex numbers', () => {
  beforeEach(() => renderTool('complex-numbers'));

  it('opens on (3 + 4i)(1 − 2i)', () => {
    expect(getResultText('Product z × w')).toBe('11 − 2i');
  });

  it('copies the result with an ASCII minus', async () => {
    expect(await copyToClipboard()).toBe('11 - 2i');
  });

  it('shows every typed digit in the steps', () => {
    fillFields({ 'Real z': '0.123456789012' });
    expect(
      screen.getByText('Real part: 0.123456789012 × 1 − 4 × (−2) = 8.123456789012'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Divide', 'Quotient z ÷ w', '−1 + 2i'],
    ['Add', 'Sum z + w', '4 + 2i'],
    ['Subtract', 'Difference z − w', '2 + 6i'],
    ['Power', 'z to the power n', '−7 + 24i'],
    ['Roots', 'k = 1', '−2 − i\n2.2360679775 ∠ 206.5650511771°'],
    ['Conjugate', 'Conjugate of z', '3 − 4i'],
    ['Convert', 'Polar form', '5 ∠ 53.1301023542°'],
  ])('calculates mode %s', (mode, label, expected) => {
    selectOption(mode);
    expect(getResultText(label)).toBe(expected);
  });

  it('copies the polar form of a converted rectangular number', async () => {
    selectOption('Convert');
    expect(await copyToClipboard()).toBe('5 ∠ 53.1301023542°');
  });

  it('reads a polar angle in multiples of π', () => {
    selectOption('Convert');
    selectOption('Polar');
    selectOption('× π rad');
    fillFields({ 'Angle z': '1/2' });
    expect(getResultText('z')).toBe('2i');
  });
});
