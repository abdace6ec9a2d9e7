/** Returns `length` consecutive integers from `start`. */
export function createRange(length: number, start = 0): number[] {
  return Array.from({ length }, (_, index) => start + index);
}
