function splitSign(numberText: string): { minusSign: string; digits: string } {
  const digits = numberText.replace(/^[−-]/, '');
  return { minusSign: numberText.slice(0, -digits.length), digits };
}

/** Parenthesizes a fraction, because "1/2x" could be read as 1/(2x). */
export function formatTerm(coefficientText: string, symbol: string): string {
  if (symbol === '') return coefficientText;
  if (coefficientText === '1') return symbol;
  return coefficientText.includes('/') ? `(${coefficientText})${symbol}` : coefficientText + symbol;
}

/** Returns a sum such as "x² − 3x + 2" without its zero terms. The symbol of a constant is "". */
export function formatTerms(
  coefficientTexts: readonly string[],
  symbols: readonly string[],
): string {
  const terms = coefficientTexts
    .map((text, index) => ({ ...splitSign(text), symbol: symbols[index] }))
    .filter(({ digits }) => digits !== '0')
    .map(({ minusSign, digits, symbol }, index) => {
      const operator = index === 0 ? minusSign : ` ${minusSign || '+'} `;
      return operator + formatTerm(digits, symbol);
    });
  return terms.join('') || '0';
}
