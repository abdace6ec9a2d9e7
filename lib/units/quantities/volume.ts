import { defineUnit } from '../defineUnit';
import {
  ACRE,
  CUBIC_FOOT,
  CUBIC_INCH,
  FOOT,
  LITER,
  MILLILITER,
  UK_GALLON,
  US_GALLON,
  YARD,
} from '../factors';
import type { Quantity } from '../unit';

const US_FLUID_OUNCE = US_GALLON.div(128);

/** Base unit: cubic meter. */
export const VOLUME: Quantity = {
  id: 'volume',
  name: 'Volume',
  example: { value: '1', fromUnitId: 'us-gallon', toUnitId: 'liter' },
  units: [
    defineUnit('Milliliter', 'mL', MILLILITER),
    defineUnit('Liter', 'L', LITER, ['ltr']),
    defineUnit('Cubic meter', 'm³', 1, ['cu m', 'cbm']),
    defineUnit('US teaspoon', 'US tsp', US_FLUID_OUNCE.div(6), ['teaspoon', 'tsp']),
    defineUnit('US tablespoon', 'US tbsp', US_FLUID_OUNCE.div(2), ['tablespoon', 'tbsp']),
    defineUnit('US fluid ounce', 'US fl oz', US_FLUID_OUNCE, [
      'fluid ounce',
      'fl oz',
      'ounce',
      'oz',
    ]),
    defineUnit('US cup', 'US cup', US_GALLON.div(16), ['cup']),
    defineUnit('US pint', 'US pt', US_GALLON.div(8), ['pint', 'pt']),
    defineUnit('US quart', 'US qt', US_GALLON.div(4), ['quart', 'qt']),
    defineUnit('US gallon', 'US gal', US_GALLON, ['gallon', 'gal']),
    defineUnit('UK fluid ounce', 'UK fl oz', UK_GALLON.div(160), ['imperial fluid ounce']),
    defineUnit('UK pint', 'UK pt', UK_GALLON.div(8), ['imperial pint']),
    defineUnit('UK quart', 'UK qt', UK_GALLON.div(4), ['imperial quart']),
    defineUnit('UK gallon', 'UK gal', UK_GALLON, ['imperial gallon', 'imp gal']),
    defineUnit('Metric teaspoon', 'metric tsp', MILLILITER.times(5)),
    defineUnit('Metric tablespoon', 'metric tbsp', MILLILITER.times(15)),
    defineUnit('Australian tablespoon', 'AU tbsp', MILLILITER.times(20)),
    defineUnit('US legal cup', 'legal cup', MILLILITER.times(240)),
    defineUnit('Metric cup', 'metric cup', MILLILITER.times(250)),
    defineUnit('Microliter', 'µL', LITER.times('1e-6')),
    defineUnit('Centiliter', 'cL', LITER.div(100)),
    defineUnit('Deciliter', 'dL', LITER.div(10)),
    defineUnit('Hectoliter', 'hL', LITER.times(100)),
    defineUnit('Cubic millimeter', 'mm³', '1e-9', ['cu mm']),
    defineUnit('Cubic centimeter', 'cm³', '1e-6', ['cc', 'cu cm']),
    defineUnit('Cubic kilometer', 'km³', '1e9', ['cu km']),
    defineUnit('Cubic inch', 'in³', CUBIC_INCH, ['cu in']),
    defineUnit('Cubic foot', 'ft³', CUBIC_FOOT, ['cu ft', 'cft']),
    defineUnit('Cubic yard', 'yd³', YARD.pow(3), ['cu yd']),
    defineUnit('Oil barrel', 'bbl', US_GALLON.times(42), ['barrel']),
    defineUnit('US bushel', 'bu', CUBIC_INCH.times('2150.42'), ['bushel']),
    defineUnit('Board foot', 'bd ft', CUBIC_FOOT.div(12), ['fbm']),
    defineUnit('Cord', 'cord', CUBIC_FOOT.times(128)),
    defineUnit('Acre-foot', 'ac·ft', ACRE.times(FOOT), ['acre foot', 'acre feet']),
  ],
};
