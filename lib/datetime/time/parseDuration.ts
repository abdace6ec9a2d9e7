import { EmptyInputError, InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';

import { countSeconds, SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './duration';
import { assertMinutesAndSeconds } from './parseClockTime';

const MAX_DURATION_SECONDS = 1_000_000 * SECONDS_PER_HOUR;

const UNITS = [
  { namePattern: 'd|days?', seconds: SECONDS_PER_DAY },
  { namePattern: 'h|hrs?|hours?', seconds: SECONDS_PER_HOUR },
  { namePattern: 'm|mins?|minutes?', seconds: SECONDS_PER_MINUTE },
  { namePattern: 's|secs?|seconds?', seconds: 1 },
];

/** Captures an optional amount for each of UNITS, in their order. */
const UNITS_PATTERN = new RegExp(
  `^${UNITS.map(({ namePattern }) => `(?:(\\d+|\\d*[.,]\\d+) ?(?:${namePattern})(?:,? )?)?`).join('')}$`,
);
const COLON_PATTERN = /^(\d+):(\d\d)(?::(\d\d))?$/;

/** Both separators are decimal separators, so saved text does not depend on the number format. */
function parseAmount(text: string): Decimal {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    throw new InputError('Use no thousands separator, and at most two decimals');
  }
  return new Decimal(text.replace(',', '.'));
}

function parseUnitDuration(text: string): number {
  if (/^[\d.,]+$/.test(text)) throw new InputError('Add a unit: h, min or s');
  // In "1h30" the unit of the minutes is implied.
  const match = UNITS_PATTERN.exec(text.replace(/h ?\d\d$/, '$&m'));
  if (!match) throw new InputError('Enter a duration such as 1:30 or 1h 30m');

  const seconds = Decimal.sum(
    ...UNITS.map((unit, index) => parseAmount(match[index + 1] ?? '0').times(unit.seconds)),
  );
  if (!seconds.isInteger()) throw new InputError('Enter a duration in whole seconds');
  return seconds.toNumber();
}

function parseUnsignedDuration(text: string): number {
  const match = COLON_PATTERN.exec(text);
  if (!match) return parseUnitDuration(text);

  const [hours, minutes, seconds] = match.slice(1).map((part = '0') => Number(part));
  assertMinutesAndSeconds(minutes, seconds);
  return countSeconds(hours, minutes, seconds);
}

export function splitDurationSign(text: string) {
  const normalizedText = normalizeCharacters(text).trim();
  return {
    isNegative: normalizedText.startsWith('-'),
    unsignedText: normalizedText.replace(/^[+-]\s*/, ''),
  };
}

/** Returns the signed seconds of "1:30", "1:30:15", "1h 30m", "1.5 h" or "-45 min". */
export function parseDuration(text: string): number {
  const { isNegative, unsignedText } = splitDurationSign(text);
  if (unsignedText === '') throw new EmptyInputError('Enter a duration');

  const seconds = parseUnsignedDuration(unsignedText.toLowerCase().replace(/\s+/g, ' '));
  if (seconds > MAX_DURATION_SECONDS) throw new InputError('Enter at most a million hours');
  return isNegative ? -seconds : seconds;
}
