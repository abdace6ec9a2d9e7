import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { formatDuration } from './duration';
import { parseDuration } from './parseDuration';

const formatter = createDisplayFormatter({ decimals: 4, numberFormat: 'dot' });

describe('parseDuration', () => {
  it.each([
    ['1:30', 5400],
    ['40:00:15', 144_015],
    ['1h 30m', 5400],
    ['1h30', 5400],
    ['1 Hour, 30 minutes', 5400],
    ['1.5 h', 5400],
    ['1,5 h', 5400],
    ['0.125 h', 450],
    ['+90 min', 5400],
    ['2 d 5 s', 172_805],
    ['− 0:45', -2700],
  ])('parses %j as %d seconds', (text, expected) => {
    expect(parseDuration(text)).toBe(expected);
  });

  it.each([
    ['8', 'Add a unit'],
    ['1.30', 'Add a unit'],
    ['1:75', 'Minutes go up to 59'],
    ['1,500 min', 'Use no thousands separator'],
    ['0.5 s', 'whole seconds'],
    ['1000001 h', 'at most a million hours'],
    ['3 months', 'such as 1:30'],
  ])('rejects %j', (text, expected) => {
    expect(() => parseDuration(text)).toThrow(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [26_100, '7 h 15 min'],
    [3605, '1 h 5 s'],
    [-5400, '−1 h 30 min'],
    [3_600_000, '1,000 h'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatDuration(seconds, formatter)).toBe(expected);
  });

  it('includes days when largestUnit is day', () => {
    expect(formatDuration(112_500, formatter, 'day')).toBe('1 d 7 h 15 min');
  });
});
