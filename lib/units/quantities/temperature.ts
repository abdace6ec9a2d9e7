import { InputError } from '@/lib/InputError';
import { addWithoutResidue, Decimal, subtractWithoutResidue } from '@/lib/number/decimal';

import { buildUnitNames } from '../defineUnit';
import type { Quantity, Unit } from '../unit';

type Scale = { absoluteZero: string; degreesPerKelvin: string };

function defineScale(name: string, symbol: string, scale: Scale, aliases: string[] = []): Unit {
  const absoluteZero = new Decimal(scale.absoluteZero);
  const [initial] = name;
  const degreeAliases = [initial, `deg ${initial}`, `degrees ${initial}`, `degrees ${name}`];
  return {
    ...buildUnitNames(name, symbol, [...aliases, ...degreeAliases]),
    convertToBase: (value) => {
      const kelvins = subtractWithoutResidue(value, absoluteZero).div(scale.degreesPerKelvin);
      if (kelvins.lessThan(0)) throw new InputError('That is below absolute zero');
      return kelvins;
    },
    convertFromBase: (kelvins) =>
      addWithoutResidue(kelvins.times(scale.degreesPerKelvin), absoluteZero),
  };
}

/** Base unit: kelvin. */
export const TEMPERATURE: Quantity = {
  id: 'temperature',
  name: 'Temperature',
  example: { value: '20', fromUnitId: 'celsius', toUnitId: 'fahrenheit' },
  isSigned: true,
  units: [
    defineScale('Celsius', '°C', { absoluteZero: '-273.15', degreesPerKelvin: '1' }, [
      'centigrade',
      'celcius',
      'c',
    ]),
    defineScale('Fahrenheit', '°F', { absoluteZero: '-459.67', degreesPerKelvin: '1.8' }, [
      'farenheit',
    ]),
    defineScale('Kelvin', 'K', { absoluteZero: '0', degreesPerKelvin: '1' }),
    defineScale('Rankine', '°R', { absoluteZero: '0', degreesPerKelvin: '1.8' }),
  ],
};
