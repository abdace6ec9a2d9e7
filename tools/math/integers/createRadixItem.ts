import type { ResultItem } from '@/components/results/toolResult';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const RADIX_NAMES: Partial<Record<number, string>> = {
  2: 'Binary',
  8: 'Octal',
  10: 'Decimal',
  16: 'Hexadecimal',
};

function groupDigits(digits: string, groupSize: number): string {
  const groups: string[] = [];
  for (let end = digits.length; end > 0; end -= groupSize) {
    groups.push(digits.slice(Math.max(0, end - groupSize), end));
  }
  return groups.reverse().join(' ');
}

/** Shows the output of formatInRadix in groups, and copies it unchanged. */
export function createRadixItem(
  text: string,
  radix: number,
  { formatInteger }: NumberFormatter,
): ResultItem {
  const groupSize = radix === 8 ? 3 : 4;
  const groupedText = text.replace(/\w+/, (digits) => groupDigits(digits, groupSize));
  return {
    label: RADIX_NAMES[radix] ?? `Base ${radix}`,
    value: radix === 10 ? formatInteger(text) : groupedText.replace('-', '−'),
    copyText: text,
  };
}
