import { catchInputError } from '@/lib/InputError';
import type { NumberFormat } from '@/lib/number/numberFormat';

import { parsePastedText } from './paste/parsePastedText';

/** Returns the stored expression for `text`, or null when `text` holds no single calculation. */
export function normalizePastedText(text: string, numberFormat: NumberFormat): string | null {
  return catchInputError(() => parsePastedText(text, numberFormat)).value?.expression ?? null;
}
