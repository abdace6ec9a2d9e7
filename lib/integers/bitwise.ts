export type BitwiseOperation =
  'and' | 'or' | 'xor' | 'not' | 'shift-left' | 'arithmetic-shift-right' | 'logical-shift-right';

type BitwiseFunction = (left: bigint, right: bigint, bitCount: number) => bigint;

const OPERATIONS: Record<BitwiseOperation, BitwiseFunction> = {
  and: (left, right) => left & right,
  or: (left, right) => left | right,
  xor: (left, right) => left ^ right,
  not: (left) => ~left,
  'shift-left': (left, right) => left << right,
  'arithmetic-shift-right': (left, right, bitCount) => BigInt.asIntN(bitCount, left) >> right,
  'logical-shift-right': (left, right, bitCount) => BigInt.asUintN(bitCount, left) >> right,
};

/** Returns the lowest signed and the highest unsigned value of a word. */
export function getWordRange(bitCount: number): { min: bigint; max: bigint } {
  const valueCount = 1n << BigInt(bitCount);
  return { min: -valueCount / 2n, max: valueCount - 1n };
}

/** Returns an unsigned word. `right` is the distance of a shift, and 'not' ignores it. */
export function applyBitwiseOperation(
  operation: BitwiseOperation,
  left: bigint,
  right: bigint,
  bitCount: number,
): bigint {
  return BigInt.asUintN(bitCount, OPERATIONS[operation](left, right, bitCount));
}
