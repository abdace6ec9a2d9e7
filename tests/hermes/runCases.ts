// The entry point of `npm run test:hermes`. Jest does not run on Hermes.

import { ALL_CASES } from '@/lib/expression/fixtures/allCases';
import { calculateValueOrErrorCode } from '@/lib/expression/fixtures/expressionCase';

import { COUNT_CASES } from './countCases';
import { EXACT_CASES } from './exactCases';
import type { TestCase } from './testCase';

const EXPRESSION_CASES: TestCase[] = Object.values(ALL_CASES)
  .flat()
  .map(([expression, angleUnit, expected]) => ({
    name: `${expression} in ${angleUnit}`,
    calculate: () => calculateValueOrErrorCode(expression, angleUnit),
    expected,
  }));

/** Returns the failure message, or null when the case passes. */
function runCase({ name, calculate, expected }: TestCase): string | null {
  try {
    const actualJson = JSON.stringify(calculate());
    const expectedJson = JSON.stringify(expected);
    return actualJson === expectedJson
      ? null
      : `${name}: expected ${expectedJson}, received ${actualJson}`;
  } catch (error) {
    return `${name}: threw ${error}`;
  }
}

const cases = [...EXPRESSION_CASES, ...COUNT_CASES, ...EXACT_CASES];
const failures = cases.map(runCase).filter((failure) => failure !== null);
for (const failure of failures) console.log(`FAIL ${failure}`);
console.log(`${cases.length - failures.length} passed, ${failures.length} failed`);

// An uncaught error is the only way to a non-zero exit status on the Hermes CLI.
if (failures.length > 0) throw new Error(`${failures.length} of ${cases.length} cases failed`);
