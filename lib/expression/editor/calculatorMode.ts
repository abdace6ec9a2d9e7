export const CALCULATOR_MODES = ['basic', 'scientific'] as const;

export type CalculatorMode = (typeof CALCULATOR_MODES)[number];
