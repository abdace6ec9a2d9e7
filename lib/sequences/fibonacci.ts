/** Term 1,000 has 209 digits. Hermes is slow to convert a much longer BigInt to text. */
export const MAX_FIBONACCI_TERMS = 1000;

/** Returns the first `termCount` terms of 1, 1, 2, 3, 5, … and their sum. */
export function calculateFibonacciSequence(termCount: number): { terms: bigint[]; sum: bigint } {
  const terms: bigint[] = [];
  for (let index = 0; index < termCount; index++) {
    terms.push(index < 2 ? 1n : terms[index - 1] + terms[index - 2]);
  }
  return { terms, sum: terms.reduce((sum, term) => sum + term, 0n) };
}
