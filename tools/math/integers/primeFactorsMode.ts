import { createIntegerField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import {
  countDivisors,
  factorizeInteger,
  formatFactorization,
  listDivisors,
} from '@/lib/integers/factorization';
import { buildFactorizationSteps } from '@/lib/integers/factorizationSteps';
import { findNextPrime, findPreviousPrime, MAX_PRIME_INPUT } from '@/lib/integers/primality';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const MAX_LISTED_DIVISORS = 100;

function describeFactors(
  value: number,
  formatter: NumberFormatter,
): Pick<ToolResult, 'primary' | 'caption' | 'details' | 'steps'> {
  const { formatInteger, formatList } = formatter;
  const label = 'Prime factors';
  if (value < 2) {
    return {
      primary: { label, value: 'None' },
      caption: `${value} is neither prime nor composite`,
    };
  }

  const factorization = factorizeInteger(value);
  const divisorCount = countDivisors(factorization);
  const details = [{ label: 'Number of divisors', value: formatInteger(divisorCount) }];
  if (divisorCount <= MAX_LISTED_DIVISORS) {
    // Ungrouped, because grouping commas look like list delimiters.
    const divisorTexts = listDivisors(factorization).map(String);
    details.push({ label: 'Divisors', value: formatList(divisorTexts) });
  }
  return {
    primary: { label, value: formatFactorization(factorization, formatter) },
    caption: `${formatInteger(value)} is ${divisorCount === 2 ? 'prime' : 'not prime'}`,
    details,
    steps: buildFactorizationSteps(value, factorization, formatter),
  };
}

export const primeFactorsMode = createMode({
  id: 'factors',
  label: 'Prime factors',
  fields: {
    value: createIntegerField({
      label: 'Number',
      initialValue: '360',
      min: 0,
      max: MAX_PRIME_INPUT,
    }),
  },
  buildResult({ value }, formatter) {
    const { formatInteger } = formatter;
    const previousPrime = findPreviousPrime(value);
    return {
      ...describeFactors(value, formatter),
      tiles: [
        {
          label: 'Previous prime',
          value: previousPrime === null ? 'None' : formatInteger(previousPrime),
        },
        { label: 'Next prime', value: formatInteger(findNextPrime(value)) },
      ],
      formula: 'A prime has exactly two divisors: 1 and itself',
      explanation:
        "Primes are checked with a Miller–Rabin test that is certain for every number this tool accepts. Factors are found by trial division and Pollard's rho method.",
    };
  },
});
