import { uppercaseWords } from './uppercaseWords';

it.each([
  ['Bill amount', 'BILL AMOUNT'],
  ['Side a', 'SIDE a'],
  ['Income a month', 'INCOME A MONTH'],
  ['Population σ', 'POPULATION σ'],
  ['Price per kg', 'PRICE PER kg'],
  ['Energy (kWh)', 'ENERGY (kWh)'],
  ['Std. deviation', 'STD. DEVIATION'],
  ['r²', 'r²'],
])('converts %j to %j', (label, expected) => {
  expect(uppercaseWords(label)).toBe(expected);
});
