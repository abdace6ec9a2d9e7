import { Decimal } from '@/lib/number/decimal';

import { getPhysicalBody } from './bodies';
import { calculateEscapeVelocity, calculateOrbit, calculateSurfaceGravity } from './gravity';

describe('calculateSurfaceGravity', () => {
  it.each([
    ['Sun', 274],
    ['Mercury', 3.7],
    ['Venus', 8.87],
    ['Earth', 9.8],
    ['Moon', 1.62],
    ['Mars', 3.71],
    ['Jupiter', 24.8],
    ['Saturn', 10.4],
    ['Uranus', 8.87],
    ['Neptune', 11.1],
    ['Pluto', 0.616],
  ] as const)('gives %s %d m/s²', (bodyName, expected) => {
    expect(calculateSurfaceGravity(bodyName).toSignificantDigits(3).toNumber()).toBe(expected);
  });
});

describe('calculateEscapeVelocity', () => {
  it.each([
    ['Earth', 0, 11_200],
    ['Earth', 35_786_000, 4350],
    ['Moon', 0, 2380],
    ['Sun', 0, 618_000],
  ] as const)('gives %s at an altitude of %d m %d m/s', (bodyName, altitudeMeters, expected) => {
    const actual = calculateEscapeVelocity(getPhysicalBody(bodyName), new Decimal(altitudeMeters));
    expect(actual.toSignificantDigits(3).toNumber()).toBe(expected);
  });

  it('rejects a radius below the Schwarzschild radius', () => {
    const body = { ...getPhysicalBody('Sun'), radiusMeters: new Decimal(2900) };
    expect(() => calculateEscapeVelocity(body, new Decimal(0))).toThrow('black hole');
  });
});

describe('calculateOrbit', () => {
  it('gives the geostationary orbit a period of one sidereal day', () => {
    const { periodSeconds } = calculateOrbit(getPhysicalBody('Earth'), new Decimal(42_164_170));
    expect(periodSeconds.toNumber()).toBeCloseTo(86_164.1, 0);
  });

  it('rejects an orbit below the surface', () => {
    expect(() => calculateOrbit(getPhysicalBody('Earth'), new Decimal(400_000))).toThrow(
      'This orbit is inside the body',
    );
  });
});
