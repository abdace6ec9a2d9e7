import { calculateGcd } from './gcd';

const MAX_TRIAL_DIVISOR = 1000;

/** A GCD costs many divisions, so one is taken over the product of this many differences. */
const GCD_BATCH_SIZE = 32;

/**
 * Pollard's rho on x² + `increment`, with Brent's cycle detection. Returns `value` itself when one
 * batch collects every factor.
 */
function runPollardRho(value: bigint, increment: bigint): bigint {
  let term = 2n;
  let checkpoint = term;
  let nextCheckpointStep = 1;
  let differenceProduct = 1n;
  for (let step = 1; ; step += 1) {
    term = (term * term + increment) % value;
    differenceProduct = (differenceProduct * (term - checkpoint)) % value;
    if (step % GCD_BATCH_SIZE === 0) {
      const divisor = calculateGcd(differenceProduct, value);
      if (divisor !== 1n) return divisor;
    }
    if (step === nextCheckpointStep) {
      checkpoint = term;
      nextCheckpointStep *= 2;
    }
  }
}

/** Returns a divisor of `composite` other than 1 and itself. */
export function findDivisor(composite: number): number {
  for (let divisor = 2; divisor <= MAX_TRIAL_DIVISOR; divisor += 1) {
    if (composite % divisor === 0) return divisor;
  }
  for (let increment = 1n; ; increment += 1n) {
    const divisor = Number(runPollardRho(BigInt(composite), increment));
    if (divisor !== composite) return divisor;
  }
}
