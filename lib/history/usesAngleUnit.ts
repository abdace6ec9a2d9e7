/** Whether `expression` calls a circular function or its inverse. Hyperbolic functions take no angle. */
export function usesAngleUnit(expression: string): boolean {
  return /(sin|cos|tan)(?!h)/.test(expression);
}
