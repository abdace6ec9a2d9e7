/** A cryptographically secure random source. */
export type RandomSource = {
  /** Fills `bytes` with uniformly distributed values and returns it. */
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => Uint8Array;
};
