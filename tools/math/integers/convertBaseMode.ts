import { createIntegerField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import type { ResultItem } from '@/components/results/toolResult';
import { formatInRadix, MAX_RADIX } from '@/lib/integers/radix';
import { buildRadixSteps } from '@/lib/integers/radixSteps';
import { truncateText } from '@/lib/text/truncateText';

import { createRadixItem } from './createRadixItem';
import { createRadixField, parseRadixField } from './radixField';

const COMMON_RADIXES = [2, 8, 10, 16];
const RADIX_OPTIONS = { min: 2, max: MAX_RADIX, presets: COMMON_RADIXES.map(String) };

/** A sign and 64 digits in groups of four. A longer value would push the inputs off the screen. */
const MAX_PANEL_VALUE_LENGTH = 80;

function fitsPanel({ value }: ResultItem): boolean {
  return value.length <= MAX_PANEL_VALUE_LENGTH;
}

export const convertBaseMode = createMode({
  id: 'convert',
  label: 'Convert',
  fields: {
    numberText: createRadixField('Number', '255'),
    sourceRadix: createIntegerField({ ...RADIX_OPTIONS, label: 'From base', initialValue: '10' }),
    targetRadix: createIntegerField({ ...RADIX_OPTIONS, label: 'To base', initialValue: '16' }),
  },
  buildResult({ numberText, sourceRadix, targetRadix }, formatter) {
    const { value, radix } = parseRadixField('numberText', numberText, sourceRadix, formatter);
    const items = [...new Set([targetRadix, ...COMMON_RADIXES])]
      .filter((itemRadix) => itemRadix === targetRadix || itemRadix !== radix)
      .map((itemRadix) => createRadixItem(formatInRadix(value, itemRadix), itemRadix, formatter));
    const [target, ...otherItems] = items;
    const tiles = items.every(fitsPanel) ? otherItems.slice(0, 3) : [];
    const primary = fitsPanel(target)
      ? target
      : { ...target, label: `${target.label}, first digits`, value: truncateText(target.value) };

    return {
      primary,
      caption: radix === sourceRadix ? undefined : `Read as base ${radix}, because of its prefix`,
      tiles,
      details: items.filter((item) => item !== primary && !tiles.includes(item)),
      formula: 'Value = sum of digit × baseⁿ',
      steps: buildRadixSteps({ value, radix }, targetRadix, formatter),
      explanation:
        'n counts the digits from the right, starting at 0. The letters A to Z stand for 10 to 35. A number can start with 0b (binary), 0o (octal) or 0x (hexadecimal).',
    };
  },
});
