import {
  countCombinations,
  countFactorialTrailingZeros,
  countPermutations,
  factorizeFactorial,
} from './counting';
import { calculateCountDigits } from './fixtures/calculateCountDigits';

describe('factorizeFactorial', () => {
  it.each([
    [0, '1'],
    [1, '1'],
    [2, '2'],
    [20, '2432902008176640000'],
    [52, '80658175170943878571660636856403766975289505440883277824000000000000'],
  ])('%i! is %s', (value, expected) => {
    expect(calculateCountDigits(factorizeFactorial(value))).toBe(expected);
  });
});

describe('countFactorialTrailingZeros', () => {
  it.each([
    [4, 0],
    [25, 6],
    [10000, 2499],
  ])('%i! ends in %i zeros', (value, expected) => {
    expect(countFactorialTrailingZeros(value)).toBe(expected);
  });
});

describe('countCombinations', () => {
  it.each([
    [52, 5, false, '2598960'],
    [100, 50, false, '100891344545564193334812497256'],
    [7, 7, false, '1'],
    [0, 0, false, '1'],
    [3, 4, false, '0'],
    [3, 4, true, '15'],
    [0, 0, true, '1'],
    [0, 2, true, '0'],
  ])('n %i, r %i, repetition %s gives %s', (itemCount, chosenCount, allowsRepetition, expected) => {
    const count = countCombinations({ itemCount, chosenCount, allowsRepetition });

    expect(calculateCountDigits(count)).toBe(expected);
  });
});

describe('countPermutations', () => {
  it.each([
    [10, 3, false, '720'],
    [5, 5, false, '120'],
    [5, 0, false, '1'],
    [3, 4, false, '0'],
    [12, 4, true, '20736'],
    [1, 10000, true, '1'],
    [0, 0, true, '1'],
    [0, 3, true, '0'],
  ])('n %i, r %i, repetition %s gives %s', (itemCount, chosenCount, allowsRepetition, expected) => {
    const count = countPermutations({ itemCount, chosenCount, allowsRepetition });

    expect(calculateCountDigits(count)).toBe(expected);
  });
});
