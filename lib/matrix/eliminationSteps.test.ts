import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { calculateDeterminant, invertMatrix } from './elimination';
import { describeDeterminant, describeInverse } from './eliminationSteps';
import { parseMatrix } from './fixtures';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

function getDeterminantSteps(text: string): string[] {
  const matrix = parseMatrix(text);
  return describeDeterminant(matrix, calculateDeterminant(matrix), formatter).steps;
}

function getInverseSteps(text: string): string[] {
  const matrix = parseMatrix(text);
  return describeInverse(matrix, invertMatrix(matrix).operations, formatter).steps;
}

describe('describeDeterminant', () => {
  it('expands a 3×3 matrix along its first row', () => {
    expect(getDeterminantSteps('6 1 1; 4 -2 5; 2 8 7')).toEqual([
      'Leave out row 1 and column 1:\nM₁ = (−2) × 7 − 5 × 8 = −54',
      'Leave out row 1 and column 2:\nM₂ = 4 × 7 − 5 × 2 = 18',
      'Leave out row 1 and column 3:\nM₃ = 4 × 8 − (−2) × 2 = 36',
      'det A = 6 × (−54) − 1 × 18 + 1 × 36 = −306',
    ]);
  });

  it('reduces a 4×4 matrix only to triangular form', () => {
    expect(getDeterminantSteps('0 2 0 1; 3 0 0 0; 0 0 5 0; 0 0 1 1')).toEqual([
      'Swap row 1 and row 2',
      'Divide row 1 by 3:\n[1, 0, 0, 0]',
      'Divide row 2 by 2:\n[0, 1, 0, 1/2]',
      'Divide row 3 by 5:\n[0, 0, 1, 0]',
      'Subtract row 3 from row 4:\n[0, 0, 0, 1]',
      'Multiply the divisors, and −1 for each swap:\ndet A = (−1) × 3 × 2 × 5 = −30',
    ]);
  });
});

describe('describeInverse', () => {
  it('uses the adjugate of a 2×2 matrix', () => {
    expect(getInverseSteps('4 7; 2 6')).toEqual([
      'Find the determinant:\n4 × 6 − 7 × 2 = 10',
      'Swap a and d, and change the signs of b and c:\n[6, −7]\n[−2, 4]',
      'Divide every entry by 10',
    ]);
  });

  it('shows the augmented row of a larger matrix', () => {
    expect(getInverseSteps('1 0 0; 0 4 0; 0 0 1')).toEqual([
      'Divide row 2 by 4:\n[0, 1, 0 | 0, 1/4, 0]',
    ]);
  });

  it('omits a row with a term of seven digits', () => {
    expect(getInverseSteps('1000000')).toEqual(['Divide row 1 by 1,000,000']);
  });
});
