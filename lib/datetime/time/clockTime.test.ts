import fc from 'fast-check';

import { formatClockTime } from './clockTime';
import { parseClockTime } from './parseClockTime';

describe('parseClockTime', () => {
  it.each([
    ['22:30', 81_000],
    ['2230', 81_000],
    ['22.30', 81_000],
    ['22h30', 81_000],
    [' 22 : 30 ', 81_000],
    ['２２：３０', 81_000],
    ['9', 32_400],
    ['930', 34_200],
    ['12', 43_200],
    ['9:05 pm', 75_900],
    ['9:05\u202fP.M.', 75_900],
    ['905p', 75_900],
    ['12 am', 0],
    ['12:30 am', 1800],
    ['12 pm', 43_200],
    ['22:30:15', 81_015],
    ['223015', 81_015],
    ['24:00', 86_400],
  ])('parses %j as %d seconds', (text, expected) => {
    expect(parseClockTime(text)).toBe(expected);
  });

  it.each([
    ['25:00', 'Enter a time from 00:00 to 24:00'],
    ['24:01', 'Enter a time from 00:00 to 24:00'],
    ['9:60', 'Minutes go up to 59'],
    ['9:00:60', 'Seconds go up to 59'],
    ['13 pm', 'With AM or PM, enter an hour from 1 to 12'],
    ['9.5', 'Enter a time such as 21:05 or 9:05 PM'],
    ['100:00', 'Enter a time such as 21:05 or 9:05 PM'],
    ['-1:00', 'Enter a time such as 21:05 or 9:05 PM'],
  ])('rejects %j', (text, expected) => {
    expect(() => parseClockTime(text)).toThrow(expected);
  });
});

describe('formatClockTime', () => {
  it.each([
    [0, 24, '00:00'],
    [0, 12, '12:00 AM'],
    [43_200, 12, '12:00 PM'],
    [75_900, 12, '9:05 PM'],
    [81_015, 24, '22:30:15'],
    [86_400, 12, '12:00 AM'],
  ] as const)('formats %d seconds with hour cycle %d as %s', (time, hourCycle, expected) => {
    expect(formatClockTime(time, hourCycle)).toBe(expected);
  });

  it.each([12, 24] as const)(
    'round-trips through parseClockTime with hour cycle %d',
    (hourCycle) => {
      fc.assert(
        fc.property(fc.nat(86_399), (time) => {
          expect(parseClockTime(formatClockTime(time, hourCycle))).toBe(time);
        }),
        { seed: 1 },
      );
    },
  );
});
