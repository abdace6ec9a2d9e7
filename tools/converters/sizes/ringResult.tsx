import type { ToolResult } from '@/components/results/toolResult';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { RING_CHART_ROWS, type RingSize } from '@/lib/sizes/ringSize';

import { SizeChart } from './SizeChart';

export type RingSource = keyof RingSize;

const NO_SIZE = 'No size';

function formatRingSize(
  { us, uk, iso, japan, diameter }: RingSize,
  { formatExact, formatFixed }: NumberFormatter,
): string[] {
  return [
    formatExact(us),
    uk ?? NO_SIZE,
    formatExact(iso),
    japan ? formatExact(japan) : NO_SIZE,
    formatFixed(diameter, 2),
  ];
}

/** Shows `size` in every system except `source`, which the user entered. */
export function buildRingResult(
  size: RingSize,
  source: RingSource,
  formatter: NumberFormatter,
): ToolResult {
  const { formatExact, formatFixed } = formatter;
  const [usText, ukText, isoText, japanText, diameterText] = formatRingSize(size, formatter);
  const [primary, ...otherItems] = [
    { id: 'diameter', label: 'Inner diameter', value: diameterText, unit: 'mm' },
    { id: 'us', label: 'US', value: usText },
    { id: 'uk', label: 'UK', value: ukText },
    { id: 'japan', label: 'Japan', value: japanText },
    { id: 'iso', label: 'ISO', value: isoText },
    {
      id: 'circumference',
      label: 'Inner circumference',
      value: formatFixed(size.circumference, 1),
      unit: 'mm',
    },
  ].filter(({ id }) => id !== source);

  return {
    primary,
    caption: 'A guide only: brands differ',
    tiles: otherItems.slice(0, 3),
    details: otherItems.slice(3),
    content: (
      <SizeChart
        columns={['US', 'UK', 'ISO', 'Japan', 'Diameter (mm)']}
        listedSizes={RING_CHART_ROWS}
        result={size}
        getSortKey={({ diameter }) => diameter.toDecimalPlaces(2)}
        formatSize={formatRingSize}
      />
    ),
    formula: [
      `US = (D − ${formatExact('11.63')}) ÷ ${formatExact('0.8128')}`,
      `UK letters after A = (C − ${formatExact('37.5')}) ÷ ${formatExact('1.25')}`,
      'Japan = 3 × (D − 13) + 1',
      'ISO = C = π × D',
    ].join('\n'),
    explanation:
      'D is the inner diameter and C the inner circumference, in millimeters. Each system shows its nearest size: quarters in the US, half letters from A to Z½ in the UK, and whole sizes for ISO (Europe) and Japan.',
  };
}
