import { clampNumber } from '@/lib/number/clampNumber';

/** The part of a band at each end that the marker avoids, so that it never sits on a boundary. */
const BAND_MARGIN = 0.08;

/**
 * Returns the position of `value`, from 0 to 1, on a scale whose bands are equally wide.
 * Band i runs from `boundaries[i]` to just below `boundaries[i + 1]`; outer values go to the outer bands.
 */
export function getMarkerPosition(value: number, boundaries: readonly number[]): number {
  const bandIndex = boundaries.slice(1, -1).filter((boundary) => value >= boundary).length;
  const [start, end] = boundaries.slice(bandIndex);
  const positionInBand = clampNumber((value - start) / (end - start), BAND_MARGIN, 1 - BAND_MARGIN);
  return (bandIndex + positionInBand) / (boundaries.length - 1);
}
