/** The two groups for which the health formulas publish constants. */
export type Sex = 'male' | 'female';
