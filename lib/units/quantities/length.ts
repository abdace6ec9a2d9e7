import { Decimal, PI } from '@/lib/number/decimal';

import { defineCompoundUnit, defineUnit } from '../defineUnit';
import { DAY, FOOT, INCH, MILE, NAUTICAL_MILE, SPEED_OF_LIGHT, YARD } from '../factors';
import type { Quantity } from '../unit';

const CHAIN = FOOT.times(66);
const ASTRONOMICAL_UNIT = new Decimal(149_597_870_700);
const JULIAN_YEAR = DAY.times('365.25');

const inch = defineUnit('Inch', 'in', INCH, ['"', '″']);
const foot = defineUnit('Foot', 'ft', FOOT, ['′', "'"]);

/** Base unit: meter. */
export const LENGTH: Quantity = {
  id: 'length',
  name: 'Length',
  example: { value: '1', fromUnitId: 'mile', toUnitId: 'kilometer' },
  units: [
    defineUnit('Millimeter', 'mm', '1e-3'),
    defineUnit('Centimeter', 'cm', '1e-2'),
    defineUnit('Meter', 'm', 1),
    defineUnit('Kilometer', 'km', '1e3', ['k']),
    inch,
    foot,
    defineCompoundUnit('foot-inch', 'Feet and inches', [foot, inch]),
    defineUnit('Yard', 'yd', YARD),
    defineUnit('Mile', 'mi', MILE),
    defineUnit('Nautical mile', 'nmi', NAUTICAL_MILE, ['NM']),
    defineUnit('Decimeter', 'dm', '1e-1'),
    defineUnit('Micrometer', 'µm', '1e-6', ['micron']),
    defineUnit('Nanometer', 'nm', '1e-9'),
    defineUnit('Angstrom', 'Å', '1e-10'),
    defineUnit('Picometer', 'pm', '1e-12'),
    defineUnit('Thou', 'thou', INCH.div(1000), ['mil']),
    defineUnit('Point', 'pt', INCH.div(72)),
    defineUnit('Pica', 'pica', INCH.div(6)),
    defineUnit('Hand', 'hh', INCH.times(4)),
    defineUnit('US survey foot', 'ftUS', Decimal.div(1200, 3937), ['survey foot', 'survey feet']),
    defineUnit('Fathom', 'ftm', FOOT.times(6)),
    defineUnit('Rod', 'rd', CHAIN.div(4)),
    defineUnit('Chain', 'ch', CHAIN),
    defineUnit('Furlong', 'fur', CHAIN.times(10)),
    defineUnit('Astronomical unit', 'au', ASTRONOMICAL_UNIT),
    defineUnit('Light-year', 'ly', SPEED_OF_LIGHT.times(JULIAN_YEAR), ['lightyear']),
    defineUnit('Parsec', 'pc', ASTRONOMICAL_UNIT.times(648_000).div(PI)),
  ],
};
