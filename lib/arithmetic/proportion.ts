import type Fraction from 'fraction.js';

import { InputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction, formatFractionOperand } from '@/lib/rational/formatFraction';
import { formatOperand } from '@/lib/text/mathNotation';

export const PROPORTION_TERM_NAMES = ['A', 'B', 'C', 'D'] as const;

export type ProportionTermName = (typeof PROPORTION_TERM_NAMES)[number];
export type ProportionKind = 'direct' | 'inverse';

export type Proportion = {
  kind: ProportionKind;
  unknownName: ProportionTermName;
  /** Only the unknown term is null. */
  terms: Record<ProportionTermName, Fraction | null>;
};

export const PROPORTION_EQUATIONS = { direct: 'A / B = C / D', inverse: 'A × B = C × D' };

/** Each unknown is the product of the first two terms listed, divided by the third. */
const SOLUTION_TERM_NAMES = {
  direct: { A: ['B', 'C', 'D'], B: ['A', 'D', 'C'], C: ['A', 'D', 'B'], D: ['B', 'C', 'A'] },
  inverse: { A: ['C', 'D', 'B'], B: ['C', 'D', 'A'], C: ['A', 'B', 'D'], D: ['A', 'B', 'C'] },
} as const;

function getKnownTerms({ kind, unknownName, terms }: Proportion): Fraction[] {
  return SOLUTION_TERM_NAMES[kind][unknownName].flatMap((name) => terms[name] ?? []);
}

function assertSolvable({ kind, unknownName, terms }: Proportion): void {
  const zeroNames = PROPORTION_TERM_NAMES.filter((name) => terms[name]?.equals(0));
  if (zeroNames.length === 0) return;
  if (kind === 'inverse') {
    throw new InputError('An inverse proportion cannot contain 0', zeroNames[0]);
  }

  const isDenominator = (name: ProportionTermName) => name === 'B' || name === 'D';
  const zeroDenominatorName = zeroNames.find(isDenominator);
  if (zeroDenominatorName) throw new InputError('A denominator cannot be 0', zeroDenominatorName);
  if (!isDenominator(unknownName)) return;

  const message =
    zeroNames.length === 2
      ? `With A and C both 0, any ${unknownName} but 0 fits`
      : `No ${unknownName} fits when only ${zeroNames[0]} is 0`;
  throw new InputError(message, zeroNames[0]);
}

export function solveProportion(proportion: Proportion): Fraction {
  assertSolvable(proportion);
  const [firstFactor, secondFactor, divisor] = getKnownTerms(proportion);
  return firstFactor.mul(secondFactor).div(divisor);
}

/** Returns the equation with the value of each term that is not null: "3 / 4 = 9 / D". */
export function formatProportion(
  { kind, terms }: Omit<Proportion, 'unknownName'>,
  formatter: NumberFormatter,
): string {
  return PROPORTION_TERM_NAMES.reduce((equation, name) => {
    const term = terms[name];
    return term ? equation.replace(name, formatFractionOperand(term, formatter)) : equation;
  }, PROPORTION_EQUATIONS[kind]);
}

export function describeProportionSteps(
  proportion: Proportion,
  formatter: NumberFormatter,
): string[] {
  const { kind, unknownName } = proportion;
  const formatTerm = (term: Fraction) => formatDecimalOrFraction(term, formatter);
  const knownTerms = getKnownTerms(proportion);
  const [firstFactor, secondFactor, divisor] = knownTerms.map(formatTerm).map(formatOperand);
  const product = formatTerm(knownTerms[0].mul(knownTerms[1]));
  const solution = formatTerm(solveProportion(proportion));
  const action = kind === 'direct' ? 'Cross-multiply' : 'Multiply';
  return [
    `Put in the values:\n${formatProportion(proportion, formatter)}`,
    `${action}:\n${divisor} × ${unknownName} = ${firstFactor} × ${secondFactor} = ${product}`,
    `Divide:\n${unknownName} = ${formatOperand(product)} ÷ ${divisor} = ${solution}`,
  ];
}
