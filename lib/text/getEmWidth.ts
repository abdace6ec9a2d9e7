const DEFAULT_CHARACTER_WIDTH = 0.62;
const CHARACTER_WIDTHS: Partial<Record<string, number>> = {
  ' ': 0.26,
  '…': 0.77,
  ':': 0.29,
  '.': 0.29,
  ',': 0.29,
  '!': 0.29,
  '-': 0.44,
  '/': 0.39,
  '(': 0.39,
  ')': 0.39,
  '%': 0.76,
  E: 0.56,
  M: 0.88,
  W: 0.89,
  π: 0.58,
  a: 0.58,
  c: 0.59,
  e: 0.58,
  i: 0.26,
  l: 0.26,
  m: 0.86,
  r: 0.39,
  s: 0.53,
  t: 0.46,
  w: 0.79,
};

/** The advance width in Space Grotesk SemiBold with tabular figures, without a measuring pass. */
export function getEmWidth(text: string): number {
  return [...text].reduce(
    (width, character) => width + (CHARACTER_WIDTHS[character] ?? DEFAULT_CHARACTER_WIDTH),
    0,
  );
}
