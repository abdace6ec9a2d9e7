import { formatMatrix, parseMatrix } from './fixtures';
import {
  addMatrices,
  multiplyMatrices,
  subtractMatrices,
  transposeMatrix,
} from './matrixArithmetic';

const wideMatrix = parseMatrix('1 2 3; 4 5 6');
const tallMatrix = parseMatrix('7 8; 9 10; 11 12');

it('transposes a 2×3 matrix', () => {
  expect(formatMatrix(transposeMatrix(wideMatrix))).toBe('1 4; 2 5; 3 6');
});

it('adds exactly', () => {
  expect(formatMatrix(addMatrices(parseMatrix('0.1 1/3'), parseMatrix('0.2 1/4')))).toBe(
    '3/10 7/12',
  );
});

it('subtracts exactly', () => {
  expect(formatMatrix(subtractMatrices(parseMatrix('1; 1/3'), parseMatrix('3; 1/4')))).toBe(
    '-2; 1/12',
  );
});

it('multiplies a 2×3 by a 3×2 matrix', () => {
  expect(formatMatrix(multiplyMatrices(wideMatrix, tallMatrix))).toBe('58 64; 139 154');
});

it.each([addMatrices, subtractMatrices])('%p names mismatched sizes', (combineMatrices) => {
  expect(() => combineMatrices(wideMatrix, tallMatrix)).toThrow(
    'A is 2×3 and B is 3×2. They must be the same size.',
  );
});

it('names the mismatched sizes of a product', () => {
  expect(() => multiplyMatrices(wideMatrix, wideMatrix)).toThrow(
    'A is 2×3 and B is 2×3. A needs as many columns as B has rows.',
  );
});
