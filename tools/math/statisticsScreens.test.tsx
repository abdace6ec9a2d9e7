import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createRange } from '@/lib/createRange';
import {
  fillFields,
  getFieldError,
  getResultText,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

describe('statistics', () => {
  it('summarizes 2, 4, 4, 4, 5, 5, 7, 9', async () => {
    await renderTool('statistics');
    const labels = ['Mean', 'Median', 'Population std. dev. σ', 'Sample std. dev. s'];
    expect(labels.map(getResultText)).toEqual(['5', '4.5', '2', '2.1380899353']);
  });

  it('says why one value has no sample deviation', async () => {
    await renderTool('statistics');
    fillFields({ Values: '7' });
    expect(getResultText('Sample std. dev. s')).toBe('Needs 2 values');
  });

  it.each([
    ['There is nothing to paste', ''],
    ['That is too long. The limit is 200,000 characters.', '1\n'.repeat(100_001)],
  ])('keeps the values when a paste is refused with "%s"', async (message, clipboardText) => {
    await renderTool('statistics');
    await setStringAsync(clipboardText);
    pressButton('Paste');
    await screen.findByText(message);
    expect(getResultText('Count')).toBe('8');
  });

  it('says when there is no mode', async () => {
    await renderTool('statistics');
    fillFields({ Values: '1, 2, 3' });
    expect(getResultText('Mode')).toBe('None, no value repeats');
  });

  it('shortens a long list of modes', async () => {
    await renderTool('statistics');
    fillFields({ Values: [...createRange(50), ...createRange(50)].join('\n') });
    expect(getResultText('Modes')).toBe('0, 1, 2, 3, 4, 5, 6, 7, 8, 9 and 40 more (2 times each)');
  });
});

describe('weighted-average', () => {
  it('gives 83 for 90 at weight 30 and 80 at weight 70', async () => {
    await renderTool('weighted-average');
    expect(getResultText('Weighted average')).toBe('83');
  });

  it.each([
    ['85', '89.5', 'On the remaining 40% of the grade'],
    ['40', '0', 'Already secured: even with 0 you finish at 49.2'],
    ['95', '114.5', 'Above 100: out of reach without extra credit'],
  ])('needs for a target of %s a score of %s', async (target, expectedScore, expectedCaption) => {
    await renderTool('weighted-average');
    selectOption('Score needed');
    fillFields({ 'Target grade': target });
    expect(getResultText('Score needed')).toBe(expectedScore);
    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });
});

describe('regression', () => {
  it('fits y = 0.6x + 2.2 with an r² of 0.6', async () => {
    await renderTool('regression');
    expect(['Best-fit line', 'r²'].map(getResultText)).toEqual(['y = 0.6x + 2.2', '0.6']);
  });

  it('writes the line in the comma format', async () => {
    await renderTool('regression', { locale: { decimalSeparator: ',' } });
    expect(getResultText('Best-fit line')).toBe('y = 0,6x + 2,2');
  });

  it('predicts y', async () => {
    await renderTool('regression');
    fillFields({ 'Predict y at x': '6' });
    expect(getResultText('y at x = 6')).toBe('5.8');
  });

  it('names both lengths under the shorter list', async () => {
    await renderTool('regression');
    fillFields({ 'y values': '2, 4' });
    expect(getFieldError('yValues')).toBe(
      'The lists have 5 x values but 2 y values. Each x needs one y.',
    );
  });
});

describe('probability', () => {
  it.each([
    ['Normal', 'Below', 'P(X ≤ 1.96)', '0.9750021049'],
    ['Normal', 'Above', 'P(X ≥ 1.96)', '0.0249978951'],
    ['Normal', 'Between', 'P(−1 ≤ X ≤ 1)', '0.6826894921'],
    ['Inverse normal', 'Between', 'Middle range', '−1.9599639845 to 1.9599639845'],
    ['Binomial', 'Exactly', 'P(X = 3)', '0.1171875'],
    ['Binomial', 'At least', 'P(X ≥ 3)', '0.9453125'],
    ['Binomial', 'Between', 'P(3 ≤ X ≤ 6)', '0.7734375'],
    ['Poisson', 'Exactly', 'P(X = 3)', '0.1953668148'],
  ])('%s, %s shows %s as %s', async (mode, option, label, expected) => {
    await renderTool('probability');
    selectOption(mode);
    selectOption(option);
    expect(getResultText(label)).toBe(expected);
  });

  it('writes the binomial formula with the inputs', async () => {
    await renderTool('probability');
    selectOption('Binomial');
    expect(screen.getByText('P(X = 3) = C(10, 3) × 0.5³ × (1 − 0.5)⁷')).toBeOnTheScreen();
  });

  it('writes a fraction exactly in the binomial formula', async () => {
    await renderTool('probability');
    selectOption('Binomial');
    fillFields({ 'Probability p': '1/6' });
    expect(screen.getByText('P(X = 3) = C(10, 3) × (1/6)³ × (1 − (1/6))⁷')).toBeOnTheScreen();
  });

  it('reads a fraction as the probability of success', async () => {
    await renderTool('probability');
    selectOption('Binomial');
    fillFields({ 'Trials n': '3', 'Probability p': '1/6' });
    expect(getResultText('P(X = 3)')).toBe('0.0046296296');
  });

  it('refuses more successes than trials', async () => {
    await renderTool('probability');
    selectOption('Binomial');
    fillFields({ 'Successes k': '11' });
    expect(getFieldError('count')).toBe('Enter at most 10, the number of trials');
  });
});
