import fc from 'fast-check';
import Fraction from 'fraction.js';

import { calculateDeterminant, invertMatrix } from './elimination';
import { formatMatrix, parseMatrix } from './fixtures';
import { createMatrix, getMatrixSize } from './matrix';
import { multiplyMatrices } from './matrixArithmetic';

const LARGEST_SIZE = { rowCount: 6, columnCount: 6 };
const hilbertMatrix = createMatrix(
  LARGEST_SIZE,
  (rowIndex, columnIndex) => new Fraction(1, rowIndex + columnIndex + 1),
);

describe('calculateDeterminant', () => {
  it.each([
    ['4 7; 2 6', '10'],
    ['-5', '-5'],
    ['0 1; 1 0', '-1'],
    ['6 1 1; 4 -2 5; 2 8 7', '-306'],
    ['0.1 0.3; 0.3 0.9', '0'],
  ])('of [%s] is %s', (text, expected) => {
    expect(calculateDeterminant(parseMatrix(text)).determinant.toFraction()).toBe(expected);
  });

  it('is exact for the 6×6 Hilbert matrix', () => {
    expect(calculateDeterminant(hilbertMatrix).determinant.toFraction()).toBe(
      '1/186313420339200000',
    );
  });

  it('names the size of a matrix that is not square', () => {
    expect(() => calculateDeterminant(parseMatrix('1 2 3; 4 5 6'))).toThrow(
      'A is 2×3. Only a square matrix has a determinant.',
    );
  });
});

describe('invertMatrix', () => {
  it('returns exact fractions', () => {
    expect(formatMatrix(invertMatrix(parseMatrix('4 7; 2 6')).inverse)).toBe('3/5 -7/10; -1/5 2/5');
  });

  it('is exact for the 6×6 Hilbert matrix', () => {
    const [firstRow] = invertMatrix(hilbertMatrix).inverse;
    expect(formatMatrix([firstRow])).toBe('36 -630 3360 -7560 7560 -2772');
  });

  it.each(['0.1 0.3; 0.3 0.9', '0', '1 2 3; 4 5 6; 7 8 9'])('rejects the singular [%s]', (text) => {
    expect(() => invertMatrix(parseMatrix(text))).toThrow('Matrix is singular');
  });

  it('rejects entries past the digit limit', () => {
    const matrix = createMatrix(LARGEST_SIZE, () => new Fraction('1'.repeat(21)));
    expect(() => invertMatrix(matrix)).toThrow('Use shorter numbers');
  });

  it('satisfies A × inverse = I', () => {
    const entryArbitrary = fc
      .tuple(fc.integer({ min: -20, max: 20 }), fc.integer({ min: 1, max: 9 }))
      .map(([numerator, denominator]) => new Fraction(numerator, denominator));
    const matrixArbitrary = fc.integer({ min: 1, max: 6 }).chain((order) => {
      const length = { minLength: order, maxLength: order };
      return fc.array(fc.array(entryArbitrary, length), length);
    });
    fc.assert(
      fc.property(matrixArbitrary, (matrix) => {
        fc.pre(!calculateDeterminant(matrix).determinant.equals(0));
        const expected = createMatrix(
          getMatrixSize(matrix),
          (rowIndex, columnIndex) => new Fraction(Number(rowIndex === columnIndex)),
        );
        expect(multiplyMatrices(matrix, invertMatrix(matrix).inverse)).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});
