import Fraction from 'fraction.js';

import type { Matrix } from './matrix';

/** Reads the notation of the tests: "1 2; 3 4/5". */
export function parseMatrix(text: string): Matrix {
  return text.split('; ').map((row) => row.split(' ').map((entry) => new Fraction(entry)));
}

export function formatMatrix(matrix: Matrix): string {
  return matrix.map((row) => row.map((entry) => entry.toFraction()).join(' ')).join('; ');
}
