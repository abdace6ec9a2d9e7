import type { NumberFormatter } from '@/lib/number/numberFormatter';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;

export function countSeconds(hours: number, minutes: number, seconds = 0): number {
  return hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE + seconds;
}

/** Splits the absolute value of `totalSeconds`. `hours` has no upper limit. */
export function splitSeconds(totalSeconds: number) {
  const magnitude = Math.abs(totalSeconds);
  return {
    hours: Math.floor(magnitude / SECONDS_PER_HOUR),
    minutes: Math.floor((magnitude % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: magnitude % SECONDS_PER_MINUTE,
  };
}

/** Returns text such as "7 h 15 min", without the parts that are zero. */
export function formatDuration(
  totalSeconds: number,
  { formatInteger }: NumberFormatter,
  largestUnit: 'hour' | 'day' = 'hour',
): string {
  const magnitude = Math.abs(totalSeconds);
  const days = largestUnit === 'day' ? Math.floor(magnitude / SECONDS_PER_DAY) : 0;
  const { hours, minutes, seconds } = splitSeconds(magnitude - days * SECONDS_PER_DAY);
  const parts = Object.entries({ d: days, h: hours, min: minutes, s: seconds })
    .filter(([, count]) => count > 0)
    .map(([symbol, count], index) => {
      const sign = index === 0 ? Math.sign(totalSeconds) : 1;
      return `${formatInteger(sign * count)} ${symbol}`;
    });
  return parts.length > 0 ? parts.join(' ') : '0 min';
}
