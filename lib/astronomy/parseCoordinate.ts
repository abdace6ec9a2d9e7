import { EmptyInputError, InputError } from '@/lib/InputError';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';

const AXES = {
  latitude: { maxDegrees: 90, positiveLetter: 'N', negativeLetter: 'S', example: '51°30′27″N' },
  longitude: { maxDegrees: 180, positiveLetter: 'E', negativeLetter: 'W', example: '0°7′40″W' },
};

export type CoordinateAxis = keyof typeof AXES;

const NUMBER = '(\\d+(?:\\.\\d*)?|\\.\\d+)';

/** Captures the sign, degrees, minutes and seconds. */
const ANGLE_PATTERN = new RegExp(
  `^([+-]?) ?${NUMBER}(?:°|[°: ]${NUMBER}(?:'|[': ]${NUMBER}"?)?)?$`,
);
const LETTER_PATTERN = /^[NSEW]|[NSEW]$/;

/** Matches a number after decimal degrees, or after a hemisphere letter that follows a number. */
const PAIR_PATTERN = /^[^\d.]*\d+\.\d*[°.; ]*[; -][ EW]*\d|\d[^NS]*[NS].*\d/;

/** A coordinate has no thousands, so a comma is always a decimal separator. */
function normalizeCoordinateText(text: string): string {
  return normalizeCharacters(text)
    .toUpperCase()
    .replace(/[\s,;]+$/, '')
    .replace(/,/g, '.')
    .replace(/[º˚]/g, '°')
    .replace(/[′´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/ ?([°'":]) ?/g, '$1')
    .trim();
}

function sumAngleParts(partTexts: string[]): number {
  if (partTexts.slice(0, -1).some((partText) => partText.includes('.'))) {
    throw new InputError('Only the last number can have decimals');
  }
  const [degrees, minutes = 0, seconds = 0] = partTexts.map(Number);
  if (minutes >= 60 || seconds >= 60) throw new InputError('Minutes and seconds must be below 60');
  return degrees + minutes / 60 + seconds / 3600;
}

/** Reads "51.5074", "51,507", "0.1278 W" or "51°30′27″N" as degrees to the north or east. */
export function parseCoordinate(text: string, axis: CoordinateAxis): number {
  const { maxDegrees, positiveLetter, negativeLetter, example } = AXES[axis];
  const normalizedText = normalizeCoordinateText(text);
  if (normalizedText === '') throw new EmptyInputError(`Enter a ${axis}`);
  if (PAIR_PATTERN.test(normalizedText)) throw new InputError(`Enter only the ${axis} here`);

  const match = ANGLE_PATTERN.exec(normalizedText.replace(LETTER_PATTERN, '').trim());
  if (!match) throw new InputError(`Enter degrees as a number or as ${example}`);

  const [, sign, ...partTexts] = match;
  const letter = LETTER_PATTERN.exec(normalizedText)?.[0];
  if (letter && letter !== positiveLetter && letter !== negativeLetter) {
    throw new InputError(`A ${axis} takes ${positiveLetter} or ${negativeLetter}`);
  }
  if (letter && sign) throw new InputError(`Use either a sign or ${letter}, not both`);

  const degrees = sumAngleParts(partTexts.filter(Boolean));
  if (degrees > maxDegrees) {
    throw new InputError(`Enter a ${axis} from −${maxDegrees}° to ${maxDegrees}°`);
  }
  return sign === '-' || letter === negativeLetter ? -degrees : degrees;
}
