import { buildMoonPath } from './moonPath';

describe('buildMoonPath', () => {
  it.each([
    ['right crescent', 0.25, true, 'northern', 'M 0 -10 A 10 10 0 0 1 0 10 A 5 10 0 0 0 0 -10'],
    ['left crescent', 0.25, true, 'southern', 'M 0 -10 A 10 10 0 0 0 0 10 A 5 10 0 0 1 0 -10'],
    ['left gibbous', 0.75, false, 'northern', 'M 0 -10 A 10 10 0 0 0 0 10 A 5 10 0 0 0 0 -10'],
    ['full', 1, true, 'northern', 'M 0 -10 A 10 10 0 0 1 0 10 A 10 10 0 0 1 0 -10'],
  ] as const)('draws a %s moon', (_, illuminatedFraction, isWaxing, hemisphere, expected) => {
    expect(buildMoonPath({ illuminatedFraction, isWaxing, hemisphere }, 10)).toBe(expected);
  });
});
