import { roundToCents } from '@/lib/finance/money';
import { InputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { assertInRange, type NumberRange } from '@/lib/number/numberRange';
import { parsePercent } from '@/lib/number/parseDecimal';
import { parseFieldNumber } from '@/lib/number/parseFieldNumber';

function parseInteger(text: string): Decimal {
  const value = parseFieldNumber(text);
  if (!value.isInteger()) throw new InputError('Enter a whole number');
  return value;
}

const PARSERS = {
  decimal: parseFieldNumber,
  integer: parseInteger,
  money: (text: string) => roundToCents(parseFieldNumber(text)),
  percent: (text: string) => parseFieldNumber(text, parsePercent),
};

export type NumberKind = keyof typeof PARSERS;

/** Returns the value of stored `text`, or throws the InputError that its field shows. */
export function parseNumberOfKind(
  text: string,
  kind: NumberKind,
  range: NumberRange,
  { formatExact }: NumberFormatter,
): Decimal {
  const value = PARSERS[kind](text);
  assertInRange(value, range, formatExact);
  return value;
}
