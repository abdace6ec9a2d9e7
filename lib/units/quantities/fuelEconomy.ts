import { InputError } from '@/lib/InputError';
import { Decimal, type DecimalValue } from '@/lib/number/decimal';

import { buildUnitNames, defineUnit } from '../defineUnit';
import { LITER, MILE, UK_GALLON, US_GALLON } from '../factors';
import type { Quantity, Unit } from '../unit';

const MILE_PER_LITER = MILE.div(1000);
const US_MPG = MILE_PER_LITER.times(LITER).div(US_GALLON);
const UK_MPG = MILE_PER_LITER.times(LITER).div(UK_GALLON);

function requirePositive(value: Decimal): Decimal {
  if (value.lessThanOrEqualTo(0)) throw new InputError('Fuel economy must be more than 0');
  return value;
}

function defineDistancePerFuel(
  name: string,
  symbol: string,
  factor: DecimalValue,
  aliases?: string[],
): Unit {
  return {
    ...defineUnit(name, symbol, factor, aliases),
    convertToBase: (value) => requirePositive(value).times(factor),
  };
}

/** `factor` is the fuel economy in km/L at a consumption of 1 in this unit. */
function defineFuelPerDistance(
  name: string,
  symbol: string,
  factor: DecimalValue,
  aliases?: string[],
): Unit {
  const invertValue = (value: Decimal) => Decimal.div(factor, requirePositive(value));
  return {
    ...buildUnitNames(name, symbol, aliases),
    isReciprocal: true,
    convertToBase: invertValue,
    convertFromBase: invertValue,
  };
}

/** People name a fuel economy in the plural. The id, which is stored, stays singular. */
function pluralizeName({ name, aliases = [], ...unit }: Unit): Unit {
  return { ...unit, name: name.replace(' per ', 's per '), aliases: [...aliases, name] };
}

/** Base unit: kilometer per liter. */
export const FUEL_ECONOMY: Quantity = {
  id: 'fuel-economy',
  name: 'Fuel economy',
  example: { value: '30', fromUnitId: 'mile-per-us-gallon', toUnitId: 'liter-per-100-kilometers' },
  units: [
    defineFuelPerDistance('Liter per 100 kilometers', 'L/100 km', 100, [
      'L/100km',
      'liters/100 km',
      'litres/100 km',
    ]),
    defineDistancePerFuel('Kilometer per liter', 'km/L', 1, [
      'kmpl',
      'kpl',
      'km/liter',
      'km/litre',
    ]),
    defineDistancePerFuel('Mile per US gallon', 'US mpg', US_MPG, [
      'mpg',
      'mpg US',
      'miles per gallon',
    ]),
    defineDistancePerFuel('Mile per UK gallon', 'UK mpg', UK_MPG, ['imperial mpg', 'mpg UK']),
    defineDistancePerFuel('Mile per liter', 'mi/L', MILE_PER_LITER),
    defineFuelPerDistance('US gallon per 100 miles', 'US gal/100 mi', US_MPG.times(100)),
    defineFuelPerDistance('UK gallon per 100 miles', 'UK gal/100 mi', UK_MPG.times(100)),
  ].map(pluralizeName),
};
