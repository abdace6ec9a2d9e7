import type { PaymentTiming } from '@/lib/finance/growth/futureValue';

/** Returns the lines that define the growth factor G and the annuity factor A of monthly deposits. */
export function getFactorFormulas(paymentTiming: PaymentTiming): string {
  return [
    'i = annual return ÷ 12',
    'G = (1 + i)^months',
    paymentTiming === 'end' ? 'A = (G − 1) ÷ i' : 'A = (1 + i) × (G − 1) ÷ i',
    'A = months when i is 0',
  ].join('\n');
}
