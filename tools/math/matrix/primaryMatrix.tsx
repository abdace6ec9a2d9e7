import type Fraction from 'fraction.js';

import type { Matrix } from '@/lib/matrix/matrix';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatAsDecimal, formatFraction } from '@/lib/rational/formatFraction';

import { ResultMatrix } from './ResultMatrix';

type Notation = 'fractions' | 'decimals';
export type UnaryValues = { matrixA: Matrix; notation: Notation };
export type BinaryValues = UnaryValues & { matrixB: Matrix };

export function formatEntry(
  entry: Fraction,
  notation: Notation,
  formatter: NumberFormatter,
): string {
  return notation === 'fractions'
    ? formatFraction(entry, formatter)
    : formatAsDecimal(entry, formatter);
}

export function buildPrimaryMatrix(
  label: string,
  matrix: Matrix,
  notation: Notation,
  formatter: NumberFormatter,
) {
  const cells = matrix.map((row) => row.map((entry) => formatEntry(entry, notation, formatter)));
  return {
    primary: {
      label,
      value: cells.map((row) => `[${formatter.formatList(row)}]`).join('\n'),
      copyText: cells.map((row) => row.join('\t')).join('\n'),
    },
    primaryContent: <ResultMatrix cells={cells} />,
  };
}
