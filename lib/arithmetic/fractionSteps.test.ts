import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import {
  describeSimplificationSteps,
  solveFractionOperation,
  type FractionOperator,
} from './fractionSteps';
import { parseFractionInput, reduceFraction } from './unreducedFraction';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

function solveOperation(leftText: string, operator: FractionOperator, rightText: string) {
  const [left, right] = [leftText, rightText].map(parseFractionInput);
  return solveFractionOperation({ left, operator, right }, formatter);
}

it.each([
  ['1 1/2', '+', '2 3/4', '17/4'],
  ['-1 1/2', '+', '½', '-1'],
  ['0.1', '+', '0.2', '3/10'],
  ['1/3', '−', '−1/4', '7/12'],
  ['1/3', '−', '2/6', '0'],
  ['2/3', '×', '3/-4', '-1/2'],
  ['-3/-4', '×', '2', '3/2'],
  ['1/2', '÷', '-3/4', '-2/3'],
  ['0', '÷', '5', '0'],
] as const)('calculates %s %s %s as %s', (left, operator, right, expected) => {
  expect(reduceFraction(solveOperation(left, operator, right).result).toFraction()).toBe(expected);
});

it('converts a mixed number and finds the least common denominator', () => {
  expect(solveOperation('1 1/6', '+', '3/4').steps).toEqual([
    'Write as a fraction:\n1 1/6 = 7/6',
    'Find the least common denominator:\nLCM(6, 4) = 12',
    'Multiply top and bottom by 2:\n7/6 = 14/12',
    'Multiply top and bottom by 3:\n3/4 = 9/12',
    'Add the numerators:\n14/12 + 9/12 = 23/12',
  ]);
});

it('keeps the typed denominators when they are equal', () => {
  expect(solveOperation('6/8', '−', '2/8').steps).toEqual([
    'Subtract the numerators:\n6/8 − 2/8 = 4/8',
  ]);
});

it('divides by multiplying with the reciprocal', () => {
  expect(solveOperation('1/2', '÷', '-3/4').steps[0]).toBe(
    'Multiply by the reciprocal:\n1/2 ÷ (−3/4) = 1/2 × (−4/3)',
  );
});

it('simplifies by the GCD and writes the mixed number', () => {
  expect(describeSimplificationSteps(parseFractionInput('-30/24'), formatter)).toEqual([
    'Divide top and bottom by their greatest common divisor, 6:\n−30/24 = −5/4',
    'Write as a mixed number:\n−5/4 = −1 1/4',
  ]);
});

it('rejects a denominator of 0', () => {
  expect(() => parseFractionInput('1/0')).toThrow('The denominator cannot be 0');
});
