// Without a break opportunity, text that is wider than its line wraps between any two digits.

const ZERO_WIDTH_SPACE = '\u200B';
const LONG_GROUPED_NUMBER = /(?:[.,]\d{3}){5,}/g;

/** Lets a long number wrap after a separator. */
export function allowBreaksInNumbers(text: string): string {
  return text.replace(LONG_GROUPED_NUMBER, (groups) =>
    groups.replace(/[.,]/g, `$&${ZERO_WIDTH_SPACE}`),
  );
}

/** Lets an expression wrap after an operator. */
export function allowBreaksInExpression(text: string): string {
  return allowBreaksInNumbers(text).replace(/[\d)%!][+−×÷]/g, `$&${ZERO_WIDTH_SPACE}`);
}
