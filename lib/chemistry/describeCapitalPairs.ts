import { findElementIgnoringCase } from './elements';
import type { Formula } from './parseFormula';

/** Unlike CO or NO, these are more often a symbol typed in capitals than two elements. */
const CAPITAL_PAIRS = ['BI', 'CU', 'NI', 'PB', 'SB', 'SI', 'SN'];

function getElementName(symbol: string): string | undefined {
  return findElementIgnoringCase(symbol)?.name.toLowerCase();
}

/** Returns a warning for each pair of capitals that may be one element, as in CUSO4. */
export function describeCapitalPairs({ parts }: Formula): string[] {
  const pairs = CAPITAL_PAIRS.filter((pair) => parts.some(({ text }) => text.includes(pair)));
  return pairs.map((pair) => {
    const [firstName, secondName, pairName] = [pair[0], pair[1], pair].map(getElementName);
    return `${pair} is read as ${firstName} and ${secondName}. For ${pairName}, type ${pair[0]}${pair[1].toLowerCase()}.`;
  });
}
