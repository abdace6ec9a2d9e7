import { calculatePercentRatio } from '@/lib/arithmetic/percentage';
import { sumDecimals, type Decimal } from '@/lib/number/decimal';

import type { AtomCount } from './parseAtoms';

const MAX_MASS_DECIMALS = 4;

export type ElementShare = AtomCount & { gramsPerMole: Decimal; massPercent: Decimal };

export type MolarMass = {
  /** Not rounded. */
  gramsPerMole: Decimal;
  /** The meaningful decimals of `gramsPerMole`: those of its least precise atomic weight. */
  decimals: number;
  /** The significant digits of `gramsPerMole` at `decimals`, and so of any value derived from it. */
  significantDigits: number;
  shares: ElementShare[];
};

export function calculateMolarMass(atoms: readonly AtomCount[]): MolarMass {
  const masses = atoms.map(({ element, count }) => count.times(element.mass));
  const gramsPerMole = sumDecimals(masses);
  const decimals = Math.min(MAX_MASS_DECIMALS, ...atoms.map(({ element }) => element.massDecimals));

  return {
    gramsPerMole,
    decimals,
    significantDigits: Math.max(gramsPerMole.e, 0) + 1 + decimals,
    shares: atoms.map((atom, index) => ({
      ...atom,
      gramsPerMole: masses[index],
      massPercent: calculatePercentRatio(masses[index], gramsPerMole),
    })),
  };
}
