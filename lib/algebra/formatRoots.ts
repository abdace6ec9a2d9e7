import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatFraction } from '@/lib/rational/formatFraction';

import { formatTerm } from './formatTerms';
import type { ComplexPair, Roots } from './polynomial';
import { approximateReal, isRational, type RealNumber } from './realNumber';

/** How a rational number is written. 'compact' is a fraction unless its terms are long. */
export type Notation = 'compact' | 'fraction' | 'decimal';

type DistinctRoot = { value: RealNumber; multiplicity: number };

const MAX_COMPACT_TERM = 999_999_999n;
const MULTIPLICITY_SUFFIXES = ['', ' (twice)', ' (three times)'];

export function formatReal(
  value: RealNumber,
  formatter: NumberFormatter,
  notation: Notation = 'compact',
): string {
  if (isRational(value) && notation !== 'decimal') {
    const isShort = value.n <= MAX_COMPACT_TERM && value.d <= MAX_COMPACT_TERM;
    if (isShort || notation === 'fraction') return formatFraction(value, formatter);
  }
  return formatter.formatNumber(approximateReal(value));
}

/** Up to degree 3, only a rational root can repeat. */
function groupRepeatedRoots(sortedRoots: readonly RealNumber[]): DistinctRoot[] {
  const distinctRoots: DistinctRoot[] = [];
  for (const root of sortedRoots) {
    const match = distinctRoots.find(
      ({ value }) => isRational(value) && isRational(root) && value.equals(root),
    );
    if (match) match.multiplicity += 1;
    else distinctRoots.push({ value: root, multiplicity: 1 });
  }
  return distinctRoots;
}

function formatComplexPair(
  { real, imaginary }: ComplexPair,
  formatPart: (value: RealNumber) => string,
): string {
  const realText = formatPart(real);
  const imaginaryText = formatTerm(formatPart(imaginary), 'i');
  return realText === '0' ? `±${imaginaryText}` : `${realText} ± ${imaginaryText}`;
}

/** Returns text such as "1/2, 3 (twice)" or "2, −1 ± 1.7320508076i". */
export function formatRoots(
  { realRoots, complexPair }: Roots,
  formatter: NumberFormatter,
  notation?: Notation,
): string {
  const formatValue = (value: RealNumber) => formatReal(value, formatter, notation);
  const texts = groupRepeatedRoots(realRoots).map(
    ({ value, multiplicity }) => formatValue(value) + MULTIPLICITY_SUFFIXES[multiplicity - 1],
  );
  if (complexPair) texts.push(formatComplexPair(complexPair, formatValue));
  return formatter.formatList(texts);
}

/** Returns the number and kind of the roots, such as "two real roots". */
export function describeRoots({ realRoots, complexPair }: Roots): string {
  if (complexPair) {
    return realRoots.length === 0 ? 'two complex roots' : 'one real root and two complex roots';
  }
  const distinctCount = groupRepeatedRoots(realRoots).length;
  if (distinctCount === realRoots.length) {
    return ['one real root', 'two real roots', 'three real roots'][distinctCount - 1];
  }
  if (distinctCount === 2) return 'a double root and a single root';
  return realRoots.length === 2 ? 'a double root' : 'a triple root';
}
