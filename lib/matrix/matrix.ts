import type Fraction from 'fraction.js';

/** At least one row. All rows have the same length, which is at least 1. */
export type Matrix = readonly (readonly Fraction[])[];
