/** The time that an evaluation may still spend on results that are not cached. */
export type TimeBudget = { remainingMs: number };

class TimeBudgetExceededError extends Error {}

/** Calls `calculate` and deducts its duration. Interrupts the evaluation when no time remains. */
export function spendTimeBudget<Value>(budget: TimeBudget, calculate: () => Value): Value {
  if (budget.remainingMs <= 0) throw new TimeBudgetExceededError();
  const startMs = Date.now();
  const value = calculate();
  budget.remainingMs -= Date.now() - startMs;
  return value;
}

/** Returns the value of `evaluate`, or 'pending' when it needs more than `budgetMs`. */
export function runWithTimeBudget<Value>(
  budgetMs: number,
  evaluate: (budget: TimeBudget) => Value,
): Value | 'pending' {
  try {
    return evaluate({ remainingMs: budgetMs });
  } catch (error) {
    if (error instanceof TimeBudgetExceededError) return 'pending';
    throw error;
  }
}
