import { Decimal } from '@/lib/number/decimal';

import { defineUnit } from '../defineUnit';
import { BYTE } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: bit per second. */
export const DATA_RATE: Quantity = {
  id: 'data-rate',
  name: 'Data rate',
  example: { value: '100', fromUnitId: 'megabit-per-second', toUnitId: 'megabyte-per-second' },
  units: [
    defineUnit('Bit per second', 'bit/s', 1, ['bps', 'b/s']),
    defineUnit('Kilobit per second', 'kbit/s', '1e3', ['kbps', 'Kb/s']),
    defineUnit('Megabit per second', 'Mbit/s', '1e6', ['Mbps', 'Mb/s']),
    defineUnit('Gigabit per second', 'Gbit/s', '1e9', ['Gbps', 'Gb/s']),
    defineUnit('Terabit per second', 'Tbit/s', '1e12', ['Tbps', 'Tb/s']),
    defineUnit('Byte per second', 'B/s', BYTE, ['Bps']),
    defineUnit('Kilobyte per second', 'kB/s', BYTE.times('1e3'), ['kBps', 'KBps', 'KB/s', 'kb/s']),
    defineUnit('Megabyte per second', 'MB/s', BYTE.times('1e6'), ['MBps', 'mb/s']),
    defineUnit('Gigabyte per second', 'GB/s', BYTE.times('1e9'), ['GBps', 'gb/s']),
    defineUnit('Kibibyte per second', 'KiB/s', BYTE.times(Decimal.pow(2, 10))),
    defineUnit('Mebibyte per second', 'MiB/s', BYTE.times(Decimal.pow(2, 20))),
    defineUnit('Gibibyte per second', 'GiB/s', BYTE.times(Decimal.pow(2, 30))),
  ],
};
