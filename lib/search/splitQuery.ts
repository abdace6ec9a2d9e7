// query     = [opening] source [connector] target [closing]
//           | ["how many"] target connector source      "feet in a mile"
// source    = [number] unit | number unit {number [unit]} | currency number
// target    = unit {["and"] unit}
//
// "in" is both a connector and a unit, so a query has several splits. The caller takes the first
// one whose two sides name units.

import { VULGAR_FRACTION_CHARACTERS } from '@/lib/number/mixedNumber';

export type QuerySplit = { sourceText: string; targetText: string; hasConnector: boolean };

const CONNECTOR_PATTERN = /^(?:to|into|in|as|is|are|equals?)$/i;
const CONNECTOR_SIGN_PATTERN = /[-=]*>|[=→]/g;
const CONNECTOR_PHRASE_PATTERN = / (?:(?:is|are) (?:there )?in|(?:is|are|equals?|to) how many) /i;
const OPENING_PATTERN = /^(?:convert(?: from)?|from|what is|what'?s|how much (?:is|are)) /i;
const CLOSING_PATTERN = / (?:converter|conversion|calculator|(?:exchange )?rate)$/i;
const TARGET_FIRST_PATTERN = /^how (?:many|much) /i;
const HALF_PATTERN = /^(?:a )?half (?:an? )?/i;
const ONE_PATTERN = /^(?:an?|one) /i;
const ARTICLE_PATTERN = /^an? /i;
const HYPHENATED_FRACTION_PATTERN = new RegExp(
  `^(\\d+)-(?=\\d\\d?/|[${VULGAR_FRACTION_CHARACTERS}])`,
);
const LEADING_NUMBER_PATTERN = new RegExp(`^[^a-z]*[\\d${VULGAR_FRACTION_CHARACTERS}]`, 'i');

/** Rewrites "half a", "a" and "1-1/2" at the start of `text` as numbers that a field accepts. */
function normalizeAmount(text: string): string {
  const [amountWords = ''] = HALF_PATTERN.exec(text) ?? ONE_PATTERN.exec(text) ?? [];
  const remainder = text.slice(amountWords.length);
  if (!LEADING_NUMBER_PATTERN.test(remainder)) {
    return text.replace(HALF_PATTERN, '1/2 ').replace(ONE_PATTERN, '1 ');
  }
  // The article of "a 1/4 cup" is no number.
  return text.replace(ARTICLE_PATTERN, '').replace(HYPHENATED_FRACTION_PATTERN, '$1 ');
}

function createSplit(sides: string[][], hasConnector: boolean, isTargetFirst: boolean): QuerySplit {
  const [left, right] = sides.map((words) => normalizeAmount(words.join(' ')));
  const hasNumberOnRightOnly =
    hasConnector && LEADING_NUMBER_PATTERN.test(right) && !LEADING_NUMBER_PATTERN.test(left);
  return isTargetFirst || hasNumberOnRightOnly
    ? { sourceText: right, targetText: left, hasConnector }
    : { sourceText: left, targetText: right, hasConnector };
}

/** Returns every split of `query` into a source and a target, those at a connector first. */
export function splitQuery(query: string): QuerySplit[] {
  const text = query
    .replace(CONNECTOR_SIGN_PATTERN, ' to ')
    .replace(/[\s?!]+/g, ' ')
    .trim()
    .replace(OPENING_PATTERN, '')
    .replace(CLOSING_PATTERN, '')
    .replace(CONNECTOR_PHRASE_PATTERN, ' to ');
  const isTargetFirst = TARGET_FIRST_PATTERN.test(text);
  const words = text.replace(TARGET_FIRST_PATTERN, '').split(' ');

  const connectorSplits: QuerySplit[] = [];
  const spaceSplits: QuerySplit[] = [];
  for (let index = 1; index < words.length; index += 1) {
    const leftWords = words.slice(0, index);
    if (CONNECTOR_PATTERN.test(words[index])) {
      connectorSplits.push(createSplit([leftWords, words.slice(index + 1)], true, isTargetFirst));
    }
    spaceSplits.push(createSplit([leftWords, words.slice(index)], false, isTargetFirst));
  }
  return [...connectorSplits, ...spaceSplits];
}
