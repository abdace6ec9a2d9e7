import { normalizeCharacters } from '@/lib/number/normalizeCharacters';

import type { CoordinateAxis } from './parseCoordinate';

export type CoordinateTexts = Record<CoordinateAxis, string>;

/** Both numbers need decimals, because "48,2" and "48 2" are single coordinates. */
const DECIMAL_PAIR_PATTERN = /^\(?([+-]?\d+[.,]\d+°?)[,;\s]+([+-]?\d+[.,]\d+°?)\)?$/;
const LETTER_PAIR_PATTERN = /^(\d[^NS]*[NS])[,;\s]*(\d[^EW]*[EW])$/i;

/** Splits a location as maps copy it, such as "51.5074, -0.1278". Returns null for other text. */
export function splitCoordinatePair(text: string): CoordinateTexts | null {
  const normalizedText = normalizeCharacters(text).trim();
  const match =
    DECIMAL_PAIR_PATTERN.exec(normalizedText) ?? LETTER_PAIR_PATTERN.exec(normalizedText);
  return match && { latitude: match[1], longitude: match[2] };
}
