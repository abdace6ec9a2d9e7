import { findElementIgnoringCase } from './elements';
import type { Formula } from './parseFormula';

/** Unlike CO or NO, these are more often a symbol typed in capitals than two elements. */
const CAPITAL_PAIRS = ['BI', 'CU', 'NI', 'PB', 'SB', 'SI', 'SN'];

function getElementName(symbol: string): string | undefined {
  return findElementIgnoringCase(symbol)?.name.toLowerCase();
}

function describeCapitalPair(pair: string): string {
  const [firstName, secondName, pairName] = [pair[0], pair[1], pair].map(getElementName);
  return `${pair} is read as ${firstName} and ${secondName}. For ${pairName}, type ${pair[0]}${pair[1].toLowerCase()}.`;
}

const LIKELY_TYPOS = [
  ...CAPITAL_PAIRS.map((pair) => ({ pattern: new RegExp(pair), note: describeCapitalPair(pair) })),
  { pattern: /^Co2$|Co3$/, note: 'Co is read as cobalt. For carbon and oxygen, type CO.' },
  { pattern: /\(S\)$/, note: '(S) is read as sulfur. For a solid, type (s).' },
  {
    // Matches Fe203 and N20, but not C4H10 or C20H42.
    pattern: /[1-9]0[1-9]|^[A-Z][a-z]?20$/,
    note: 'The zero is read as part of a count. For oxygen, type the letter O.',
  },
];

/** Returns a note for each sign that a valid formula is a mistyped one, as CUSO4 is for CuSO4. */
export function describeLikelyTypos({ parts }: Formula): string[] {
  const typos = LIKELY_TYPOS.filter(({ pattern }) => parts.some(({ text }) => pattern.test(text)));
  return typos.map(({ note }) => note);
}
