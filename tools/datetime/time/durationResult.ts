import type { ToolResult } from '@/components/results/toolResult';
import {
  formatDuration,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from '@/lib/datetime/time/duration';
import { subtractBreak } from '@/lib/datetime/time/timeInterval';
import { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

export function buildDurationBlocks(
  seconds: number,
  formatter: NumberFormatter,
): Pick<ToolResult, 'primary' | 'tiles' | 'details'> {
  const formatInUnit = (unitSeconds: number) =>
    formatter.formatNumber(new Decimal(seconds).dividedBy(unitSeconds));
  const daysItem = { label: 'In days', value: formatDuration(seconds, formatter, 'day') };
  return {
    primary: { label: 'Total time', value: formatDuration(seconds, formatter) },
    tiles: [
      { label: 'Decimal hours', value: formatInUnit(SECONDS_PER_HOUR), unit: 'h' },
      { label: 'In minutes', value: formatInUnit(SECONDS_PER_MINUTE), unit: 'min' },
    ],
    details: [
      ...(Math.abs(seconds) >= SECONDS_PER_DAY ? [daysItem] : []),
      { label: 'In seconds', value: formatter.formatInteger(seconds), unit: 's' },
    ],
  };
}

export function buildIntervalResult(
  intervalSeconds: number,
  breakMinutes: number | null,
  formatter: NumberFormatter,
): ToolResult {
  const netSeconds = subtractBreak(intervalSeconds, breakMinutes ?? 0);
  const [intervalText, breakText, netText] = [
    intervalSeconds,
    intervalSeconds - netSeconds,
    netSeconds,
  ].map((seconds) => formatDuration(seconds, formatter));
  return {
    ...buildDurationBlocks(netSeconds, formatter),
    formula: 'Total time = end − start − break\nDecimal hours = minutes ÷ 60',
    steps: breakMinutes
      ? [`End − start = ${intervalText}`, `${intervalText} − ${breakText} = ${netText}`]
      : undefined,
    explanation: 'Every day counts as 24 hours. Daylight saving changes are not applied.',
  };
}
