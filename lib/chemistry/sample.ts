import type { Decimal } from '@/lib/number/decimal';
import { defineUnit } from '@/lib/units/defineUnit';
import { MASS } from '@/lib/units/quantities/mass';
import { getUnit, type Quantity } from '@/lib/units/unit';

/** Particles per mole, exact by the definition of the SI. */
const AVOGADRO_CONSTANT = '6.02214076e23';
const GRAM = getUnit(MASS, 'gram');

/** Base unit: mole. */
export const AMOUNT_OF_SUBSTANCE: Quantity = {
  id: 'amount-of-substance',
  name: 'Amount of substance',
  example: { value: '1', fromUnitId: 'mole', toUnitId: 'millimole' },
  units: [
    defineUnit('Micromole', 'µmol', '1e-6'),
    defineUnit('Millimole', 'mmol', '1e-3'),
    defineUnit('Mole', 'mol', 1),
    defineUnit('Kilomole', 'kmol', '1e3'),
  ],
};

export type Sample = { grams: Decimal; moles: Decimal; particleCount: Decimal };

export function createSampleFromMoles(moles: Decimal, gramsPerMole: Decimal): Sample {
  return { grams: moles.times(gramsPerMole), moles, particleCount: moles.times(AVOGADRO_CONSTANT) };
}

export function createSampleFromMass(kilograms: Decimal, gramsPerMole: Decimal): Sample {
  return createSampleFromMoles(
    GRAM.convertFromBase(kilograms).dividedBy(gramsPerMole),
    gramsPerMole,
  );
}
