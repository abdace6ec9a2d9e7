import { Decimal } from '@/lib/number/decimal';

import { defineUnit } from '../defineUnit';
import { BYTE } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: bit. */
export const DATA_STORAGE: Quantity = {
  id: 'data-storage',
  name: 'Data storage',
  example: { value: '1', fromUnitId: 'terabyte', toUnitId: 'gibibyte' },
  units: [
    defineUnit('Byte', 'B', BYTE),
    defineUnit('Kilobyte', 'kB', BYTE.times('1e3'), ['KB']),
    defineUnit('Megabyte', 'MB', BYTE.times('1e6'), ['meg']),
    defineUnit('Gigabyte', 'GB', BYTE.times('1e9'), ['gig']),
    defineUnit('Terabyte', 'TB', BYTE.times('1e12')),
    defineUnit('Petabyte', 'PB', BYTE.times('1e15')),
    defineUnit('Exabyte', 'EB', BYTE.times('1e18')),
    defineUnit('Kibibyte', 'KiB', BYTE.times(Decimal.pow(2, 10))),
    defineUnit('Mebibyte', 'MiB', BYTE.times(Decimal.pow(2, 20))),
    defineUnit('Gibibyte', 'GiB', BYTE.times(Decimal.pow(2, 30))),
    defineUnit('Tebibyte', 'TiB', BYTE.times(Decimal.pow(2, 40))),
    defineUnit('Pebibyte', 'PiB', BYTE.times(Decimal.pow(2, 50))),
    defineUnit('Exbibyte', 'EiB', BYTE.times(Decimal.pow(2, 60))),
    defineUnit('Bit', 'bit', 1, ['b']),
    defineUnit('Nibble', 'nibble', 4),
    defineUnit('Kilobit', 'kbit', '1e3', ['Kb']),
    defineUnit('Megabit', 'Mbit', '1e6', ['Mb']),
    defineUnit('Gigabit', 'Gbit', '1e9', ['Gb']),
    defineUnit('Terabit', 'Tbit', '1e12', ['Tb']),
    defineUnit('Kibibit', 'Kibit', Decimal.pow(2, 10), ['Kib']),
    defineUnit('Mebibit', 'Mibit', Decimal.pow(2, 20), ['Mib']),
    defineUnit('Gibibit', 'Gibit', Decimal.pow(2, 30), ['Gib']),
  ],
};
