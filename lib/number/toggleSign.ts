/** Adds a leading minus to number text, or removes the one it has. */
export function toggleSign(text: string): string {
  const unsignedText = text.replace(/^\s*[-−–+]?\s*/, '');
  return /^\s*[-−–]/.test(text) ? unsignedText : `-${unsignedText}`;
}
