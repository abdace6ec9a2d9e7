// Expected distances come from PyEphem.
import { METERS_PER_AU } from './bodies';
import { calculateDistanceFromEarth } from './distance';

describe('calculateDistanceFromEarth', () => {
  it.each([
    ['Sun', 1.016199],
    ['Moon', 0.0027105],
    ['Mars', 1.494967],
    ['Neptune', 29.97253],
    ['Pluto', 34.97866],
  ] as const)('is within 5e-4 of the distance to %s, %d au', (bodyName, expected) => {
    const meters = calculateDistanceFromEarth(bodyName, new Date('2027-06-21T12:00Z'));
    expect(meters.div(METERS_PER_AU).div(expected).toNumber()).toBeCloseTo(1, 3);
  });
});
