import { Decimal } from '@/lib/number/decimal';

import { defineUnit } from '../defineUnit';
import {
  INCH,
  KILOGRAM_FORCE,
  POUND_FORCE,
  SQUARE_FOOT,
  SQUARE_INCH,
  STANDARD_GRAVITY,
} from '../factors';
import type { Quantity } from '../unit';

const ATMOSPHERE = new Decimal(101_325);
const PSI = POUND_FORCE.div(SQUARE_INCH);

// The pressure under a liquid column, at the conventional density of the liquid in kg/m³.
const METER_OF_MERCURY = STANDARD_GRAVITY.times('13595.1');
const METER_OF_WATER = STANDARD_GRAVITY.times(1000);

/** Base unit: pascal. */
export const PRESSURE: Quantity = {
  id: 'pressure',
  name: 'Pressure',
  example: { value: '1', fromUnitId: 'bar', toUnitId: 'pound-per-square-inch' },
  isSigned: true,
  units: [
    defineUnit('Bar', 'bar', '1e5'),
    defineUnit('Pound per square inch', 'psi', PSI),
    defineUnit('Atmosphere', 'atm', ATMOSPHERE),
    defineUnit('Pascal', 'Pa', 1),
    defineUnit('Hectopascal', 'hPa', '1e2'),
    defineUnit('Kilopascal', 'kPa', '1e3'),
    defineUnit('Megapascal', 'MPa', '1e6', ['N/mm2']),
    defineUnit('Gigapascal', 'GPa', '1e9'),
    defineUnit('Millibar', 'mbar', '1e2'),
    defineUnit('Millimeter of mercury', 'mmHg', METER_OF_MERCURY.div(1000), ['mm Hg']),
    defineUnit('Inch of mercury', 'inHg', METER_OF_MERCURY.times(INCH)),
    defineUnit('Torr', 'Torr', ATMOSPHERE.div(760)),
    defineUnit('Centimeter of water', 'cmH₂O', METER_OF_WATER.div(100), ['cmH2O']),
    defineUnit('Inch of water', 'inH₂O', METER_OF_WATER.times(INCH), ['inH2O', 'inWC']),
    defineUnit('Kilogram-force per square centimeter', 'kgf/cm²', KILOGRAM_FORCE.div('1e-4'), [
      'kg/cm2',
    ]),
    defineUnit('Pound per square foot', 'psf', POUND_FORCE.div(SQUARE_FOOT)),
    defineUnit('Kip per square inch', 'ksi', PSI.times(1000)),
  ],
};
