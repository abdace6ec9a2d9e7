import { Decimal } from '@/lib/number/decimal';

import { defineUnit } from '../defineUnit';
import { BTU, FOOT_POUND, HOUR, KILOCALORIE } from '../factors';
import type { Quantity } from '../unit';

const ELECTRONVOLT = new Decimal('1.602176634e-19');

/** Base unit: joule. */
export const ENERGY: Quantity = {
  id: 'energy',
  name: 'Energy',
  example: { value: '1', fromUnitId: 'kilocalorie', toUnitId: 'kilojoule' },
  isSigned: true,
  units: [
    defineUnit('Joule', 'J', 1),
    defineUnit('Kilojoule', 'kJ', '1e3'),
    defineUnit('Calorie', 'cal', KILOCALORIE.div(1000)),
    defineUnit('Kilocalorie', 'kcal', KILOCALORIE, ['Cal', 'food calorie']),
    defineUnit('Watt-hour', 'Wh', HOUR),
    defineUnit('Kilowatt-hour', 'kWh', HOUR.times('1e3')),
    defineUnit('Megawatt-hour', 'MWh', HOUR.times('1e6')),
    defineUnit('BTU', 'BTU', BTU, ['British thermal unit']),
    defineUnit('Therm', 'thm', BTU.times('1e5')),
    defineUnit('Foot-pound', 'ft·lbf', FOOT_POUND, ['ft lb']),
    defineUnit('Millijoule', 'mJ', '1e-3'),
    defineUnit('Megajoule', 'MJ', '1e6', ['mj']),
    defineUnit('Gigajoule', 'GJ', '1e9'),
    defineUnit('Electronvolt', 'eV', ELECTRONVOLT, ['electron volt']),
    defineUnit('Megaelectronvolt', 'MeV', ELECTRONVOLT.times('1e6')),
    defineUnit('Erg', 'erg', '1e-7'),
    defineUnit('Ton of TNT', 't TNT', KILOCALORIE.times('1e6')),
  ],
};
