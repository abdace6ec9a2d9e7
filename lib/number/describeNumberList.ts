import { formatCount } from '@/lib/text/formatCount';
import { truncateText } from '@/lib/text/truncateText';

import type { NumberFormatter } from './numberFormatter';
import type { NumberList } from './parseNumberList';

function countLines(text: string): number {
  return text.split(/[\r\n]/).filter((line) => line.trim() !== '').length;
}

/** Tells the user how `text` was read as `list`. */
export function describeNumberList(
  text: string,
  { values, header, unusualItem }: NumberList,
  { formatInteger, formatExact, localizeText }: NumberFormatter,
): string {
  const rowCount = countLines(text) - countLines(header ?? '');
  const countText = localizeText(formatCount(values.length, 'value'));
  // Reveals a second column, such as the years, that was pasted with the values.
  const hasSeveralColumns = rowCount > 1 && rowCount < values.length;

  const sentences = [
    hasSeveralColumns
      ? `${countText} from ${formatInteger(rowCount)} rows, read left to right`
      : countText,
  ];
  if (header !== undefined) {
    sentences.push(`Skipped the header “${truncateText(header.replace(/\s+/g, ' '))}”`);
  }
  if (unusualItem) {
    sentences.push(`Read “${truncateText(unusualItem.text)}” as ${formatExact(unusualItem.value)}`);
  }
  return sentences.length === 1 ? sentences[0] : `${sentences.join('. ')}.`;
}
