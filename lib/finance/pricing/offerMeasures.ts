import { Decimal } from '@/lib/number/decimal';
import { LENGTH } from '@/lib/units/quantities/length';
import { MASS } from '@/lib/units/quantities/mass';
import { VOLUME } from '@/lib/units/quantities/volume';
import { getUnit, type Quantity } from '@/lib/units/unit';

/** The amount that a unit price is for, such as "100 g". */
export type ReferenceQuantity = { label: string; baseValue: Decimal };

/** A physical quantity by which goods are sold, with the units found on packages. */
export type OfferMeasure = {
  quantity: Quantity;
  unitIds: readonly string[];
  references: readonly ReferenceQuantity[];
  exampleOffers: readonly { price: string; amount: string; unitId: string }[];
};

export const ITEM_REFERENCE: ReferenceQuantity = { label: 'item', baseValue: new Decimal(1) };

function createReference(quantity: Quantity, unitId: string, amount = 1): ReferenceQuantity {
  const { symbol, convertToBase } = getUnit(quantity, unitId);
  return {
    label: amount === 1 ? symbol : `${amount} ${symbol}`,
    baseValue: convertToBase(new Decimal(amount)),
  };
}

export const WEIGHT_MEASURE: OfferMeasure = {
  quantity: MASS,
  unitIds: ['milligram', 'gram', 'kilogram', 'tonne', 'ounce', 'pound'],
  references: [
    createReference(MASS, 'kilogram'),
    createReference(MASS, 'gram', 100),
    createReference(MASS, 'pound'),
    createReference(MASS, 'ounce'),
  ],
  exampleOffers: [
    { price: '3.49', amount: '500', unitId: 'gram' },
    { price: '5.99', amount: '1', unitId: 'kilogram' },
  ],
};

export const VOLUME_MEASURE: OfferMeasure = {
  quantity: VOLUME,
  unitIds: [
    'milliliter',
    'centiliter',
    'liter',
    'us-fluid-ounce',
    'us-pint',
    'us-quart',
    'us-gallon',
    'uk-fluid-ounce',
    'uk-pint',
    'uk-gallon',
    'cubic-foot',
    'cubic-meter',
  ],
  references: [
    createReference(VOLUME, 'liter'),
    createReference(VOLUME, 'milliliter', 100),
    createReference(VOLUME, 'us-gallon'),
    createReference(VOLUME, 'us-fluid-ounce'),
  ],
  exampleOffers: [
    { price: '1.29', amount: '750', unitId: 'milliliter' },
    { price: '2.98', amount: '2', unitId: 'liter' },
  ],
};

export const LENGTH_MEASURE: OfferMeasure = {
  quantity: LENGTH,
  unitIds: ['millimeter', 'centimeter', 'meter', 'inch', 'foot', 'yard'],
  references: [
    createReference(LENGTH, 'meter'),
    createReference(LENGTH, 'foot'),
    createReference(LENGTH, 'yard'),
  ],
  exampleOffers: [
    { price: '4.50', amount: '30', unitId: 'meter' },
    { price: '3.99', amount: '75', unitId: 'foot' },
  ],
};
