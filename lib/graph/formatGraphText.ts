import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { MAX_ZERO_COUNT, type Zero } from './findZeros';
import { getDigitCount } from './roundPosition';
import { getBounds, type Viewport } from './viewport';

function formatRange(start: number, end: number, span: number, formatter: NumberFormatter): string {
  return (start === end ? [start] : [start, end])
    .map((value) => formatter.formatSignificant(value, getDigitCount(value, span)))
    .join(' to ');
}

export function formatZeros(zeros: Zero[], viewport: Viewport, formatter: NumberFormatter): string {
  if (zeros.length === 0) return 'None found';
  if (zeros.length > MAX_ZERO_COUNT) return `More than ${MAX_ZERO_COUNT}. Zoom in to list them.`;
  return formatter.formatList(
    zeros.map(({ startX, endX }) => formatRange(startX, endX, viewport.spanX, formatter)),
  );
}

export function formatViewport(viewport: Viewport, formatter: NumberFormatter): string {
  const { minX, maxX, minY, maxY } = getBounds(viewport);
  const rangeX = formatRange(minX, maxX, viewport.spanX, formatter);
  const rangeY = formatRange(minY, maxY, viewport.spanY, formatter);
  return `x from ${rangeX} and y from ${rangeY}`;
}

export function formatFunctionValue(value: Decimal | null, formatter: NumberFormatter): string {
  return value ? formatter.formatNumber(value) : '—';
}
