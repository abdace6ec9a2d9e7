import type { ToolResult } from '@/components/results/toolResult';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import type { ShoeChart, ShoeSize, ShoeSystem } from '@/lib/sizes/shoeSize';

import { SizeChart } from './SizeChart';

type Source = ShoeSystem | 'foot';

/** Only the field that `system` names is visible, and has a size. */
type ShoeValues = { system: Source } & Record<Source, ShoeSize | null>;

type DescribeMethod = (
  size: ShoeSize,
  formatter: NumberFormatter,
) => Pick<ToolResult, 'formula' | 'explanation'>;

function formatShoeSize(
  { footMillimeters, eu, uk, us }: ShoeSize,
  { formatNumber, formatExact }: NumberFormatter,
): string[] {
  return [formatNumber(footMillimeters, 0), formatExact(eu), formatExact(uk), formatExact(us)];
}

export const describeAdultMethod: DescribeMethod = ({ uk, us }, { formatExact }) => ({
  formula: [
    `EU = ${formatExact('0.15')} × foot in mm + 2`,
    'UK = 3 × foot in inches − 23',
    `US = UK + ${formatExact(us.minus(uk))}`,
  ].join('\n'),
  explanation:
    'The formulas follow ISO/TS 19407, rounded to the nearest half size. Measure from the heel to the longest toe while standing.',
});

export const describeChildMethod: DescribeMethod = (_, { formatExact }) => ({
  formula: 'Size = the chart’s size for the foot length',
  explanation: `The chart follows ISO/TS 19407. Sizes between its rows are interpolated and rounded to the nearest half size. UK and US sizes start again at 1 after ${formatExact('13.5')}.`,
});

export function createShoeResultBuilder(chart: ShoeChart, describeMethod: DescribeMethod) {
  return function buildShoeResult(values: ShoeValues, formatter: NumberFormatter): ToolResult {
    const size = values[values.system];
    if (!size) throw new TypeError(`The visible field "${values.system}" has no value`);

    const [footText, euText, ukText, usText] = formatShoeSize(size, formatter);
    const [primary, ...tiles] = [
      { source: 'eu', label: 'EU', value: euText },
      { source: 'uk', label: 'UK', value: ukText },
      { source: 'us', label: 'US', value: usText },
      { source: 'foot', label: 'Foot length', value: footText, unit: 'mm' },
    ].filter(({ source }) => source !== values.system);

    return {
      primary,
      caption: 'A guide only: brands differ',
      tiles,
      content: (
        <SizeChart
          columns={['Foot (mm)', 'EU', 'UK', 'US']}
          listedSizes={chart.rows}
          result={size}
          getSortKey={({ footMillimeters }) => footMillimeters.round()}
          formatSize={formatShoeSize}
        />
      ),
      ...describeMethod(size, formatter),
    };
  };
}
