/** Passes when `calculate` returns a value whose JSON equals that of `expected`. */
export type TestCase = { name: string; calculate: () => unknown; expected: unknown };
