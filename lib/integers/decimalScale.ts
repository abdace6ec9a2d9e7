import { Decimal } from '@/lib/number/decimal';

export function calculatePowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

/** Returns `value` × 10^`scale` exactly. `value` must have at most `scale` decimals. */
export function scaleToInteger(value: Decimal, scale: number): bigint {
  const parts = value.toFixed().split('.');
  return BigInt(parts[0] + (parts[1] ?? '').padEnd(scale, '0'));
}

/** Returns `integer` ÷ 10^`scale` exactly. */
export function unscaleInteger(integer: bigint, scale: number): Decimal {
  return new Decimal(`${integer}e-${scale}`);
}
