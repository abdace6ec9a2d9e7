import { defineCompoundUnit, defineUnit } from '../defineUnit';
import { POUND, SLUG } from '../factors';
import type { Quantity } from '../unit';

const GRAIN = POUND.div(7000);

const ounce = defineUnit('Ounce', 'oz', POUND.div(16));
const pound = defineUnit('Pound', 'lb', POUND, ['lbs']);
const stone = defineUnit('Stone', 'st', POUND.times(14));

/** Base unit: kilogram. */
export const MASS: Quantity = {
  id: 'mass',
  name: 'Weight',
  example: { value: '1', fromUnitId: 'kilogram', toUnitId: 'pound' },
  units: [
    defineUnit('Milligram', 'mg', '1e-6'),
    defineUnit('Gram', 'g', '1e-3', ['gramme', 'gm']),
    defineUnit('Kilogram', 'kg', 1, ['kilo', 'kilogramme']),
    defineUnit('Tonne', 't', '1e3', ['metric ton']),
    ounce,
    pound,
    defineCompoundUnit('pound-ounce', 'Pounds and ounces', [pound, ounce]),
    stone,
    defineCompoundUnit('stone-pound', 'Stones and pounds', [stone, pound]),
    defineUnit('US ton', 'US ton', POUND.times(2000), ['ton', 'short ton']),
    defineUnit('UK ton', 'UK ton', POUND.times(2240), ['long ton', 'imperial ton']),
    defineUnit('Microgram', 'µg', '1e-9', ['mcg']),
    defineUnit('Quintal', 'q', 100),
    defineUnit('Carat', 'ct', '2e-4'),
    defineUnit('Grain', 'gr', GRAIN),
    defineUnit('Dram', 'dr', POUND.div(256)),
    defineUnit('Pennyweight', 'dwt', GRAIN.times(24)),
    defineUnit('Tola', 'tola', GRAIN.times(180)),
    defineUnit('Troy ounce', 'oz t', GRAIN.times(480), ['ozt', 'troy oz']),
    defineUnit('Troy pound', 'lb t', GRAIN.times(5760)),
    defineUnit('US hundredweight', 'US cwt', POUND.times(100), ['cwt', 'short hundredweight']),
    defineUnit('UK hundredweight', 'UK cwt', POUND.times(112), ['long hundredweight']),
    defineUnit('Slug', 'slug', SLUG),
  ],
};
