// Without a break opportunity, text that is wider than its line wraps between any two digits.

/** The characters of a number that fit one line of body text in a card at 360 dp. */
export const BODY_LINE_LENGTH = 34;

const ZERO_WIDTH_SPACE = '\u200B';
const GROUPED_NUMBER_PATTERN = /\b\d{1,3}(?:[.,]\d+){3,}/g;

/** Lets a number of more than `lineLength` characters wrap after a separator. */
export function allowBreaksInNumbers(text: string, lineLength: number): string {
  return text.replace(GROUPED_NUMBER_PATTERN, (numberText) =>
    numberText.length > lineLength
      ? numberText.replace(/[.,]/g, `$&${ZERO_WIDTH_SPACE}`)
      : numberText,
  );
}

/** Lets an expression of more than `lineLength` characters wrap after an operator. */
export function allowBreaksInExpression(text: string, lineLength: number): string {
  if (text.length <= lineLength) return text;
  return allowBreaksInNumbers(text, lineLength).replace(/[\d)%!][+−×÷]/g, `$&${ZERO_WIDTH_SPACE}`);
}
