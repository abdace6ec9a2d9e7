// Multiplies a factorization out on limbs: base-1E7 digits, the least significant first.

import type { Factorization } from '@/lib/integers/factorization';
import { Decimal, dropGuardDigits } from '@/lib/number/decimal';

const LIMB_DIGITS = 7;
const LIMB_BASE = 10 ** LIMB_DIGITS;

/** Keeps limb × multiplier + carry a safe integer. */
const MAX_MULTIPLIER = Math.floor(Number.MAX_SAFE_INTEGER / LIMB_BASE);

/** At least 50 digits, so the truncation errors of an estimate stay within its guard digits. */
const ESTIMATE_LIMB_COUNT = 8;

/** About 10 ms on the Hermes CLI. */
const LIMB_OPERATIONS_PER_SLICE = 100_000;

/** `limbs` is the product of the multipliers before `nextIndex`. */
type PartialProduct = {
  multipliers: readonly number[];
  nextIndex: number;
  limbs: readonly number[];
};

type ProductEstimate = { value: Decimal; isExact: boolean; digitCount: number };

/** Combines the prime factors into fewer, larger multipliers with the same product. */
function combineFactors(factorization: Factorization): number[] {
  const multipliers: number[] = [];
  let multiplier = 1;
  for (const { prime, exponent } of factorization) {
    for (let index = 0; index < exponent; index += 1) {
      if (multiplier * prime > MAX_MULTIPLIER) {
        multipliers.push(multiplier);
        multiplier = 1;
      }
      multiplier *= prime;
    }
  }
  return [...multipliers, multiplier];
}

function multiplyLimbsInPlace(limbs: number[], multiplier: number): void {
  let carry = 0;
  for (let index = 0; index < limbs.length || carry > 0; index += 1) {
    const product = (limbs[index] ?? 0) * multiplier + carry;
    // The carry fits 31 bits, and on Hermes `| 0` is faster than a call of Math.floor.
    carry = (product / LIMB_BASE) | 0;
    limbs[index] = product - carry * LIMB_BASE;
  }
}

function formatLimbs(limbs: readonly number[]): string {
  const limbTexts = limbs.map((limb) => String(limb).padStart(LIMB_DIGITS, '0'));
  return limbTexts.reverse().join('').replace(/^0+/, '');
}

/** Keeps only the leading limbs, so it is fast at any size. A product that fits them is exact. */
export function estimateProduct(factorization: Factorization): ProductEstimate {
  const limbs = [1];
  let droppedDigitCount = 0;
  for (const multiplier of combineFactors(factorization)) {
    multiplyLimbsInPlace(limbs, multiplier);
    while (limbs.length > ESTIMATE_LIMB_COUNT) {
      limbs.shift();
      droppedDigitCount += LIMB_DIGITS;
    }
  }

  const isExact = droppedDigitCount === 0;
  const lowerBound = new Decimal(`${formatLimbs(limbs)}e${droppedDigitCount}`);
  // Truncation turns a power of ten into 999…, which is one digit short until it is rounded.
  const value = isExact ? lowerBound : dropGuardDigits(lowerBound);
  return { value, isExact, digitCount: value.e + 1 };
}

export function createPartialProduct(factorization: Factorization): PartialProduct {
  return { multipliers: combineFactors(factorization), nextIndex: 0, limbs: [1] };
}

/** Returns `product` advanced by a bounded amount of work. */
export function multiplyNextSlice(product: PartialProduct): PartialProduct {
  const { multipliers } = product;
  const limbs = product.limbs.slice();
  let { nextIndex } = product;
  let operationCount = 0;
  while (nextIndex < multipliers.length && operationCount < LIMB_OPERATIONS_PER_SLICE) {
    multiplyLimbsInPlace(limbs, multipliers[nextIndex]);
    nextIndex += 1;
    operationCount += limbs.length;
  }
  return { multipliers, nextIndex, limbs };
}

/** Returns the completed share of the work, which grows with the square of the multiplier count. */
export function getProductProgress({ multipliers, nextIndex }: PartialProduct): number {
  return (nextIndex / multipliers.length) ** 2;
}

/** Returns null until the last slice is done. */
export function getProductDigits({ multipliers, nextIndex, limbs }: PartialProduct): string | null {
  return nextIndex === multipliers.length ? formatLimbs(limbs) : null;
}
