import { createRange } from '@/lib/createRange';

import { calculateListGcd, calculateListLcm } from './gcd';

describe.each([
  { values: [12, 18, 30], gcd: 6n, lcm: 180n },
  { values: [-4, 6], gcd: 2n, lcm: 12n },
  { values: [-7], gcd: 7n, lcm: 7n },
  { values: [0, 9], gcd: 9n, lcm: 0n },
  { values: [0, 0], gcd: 0n, lcm: 0n },
  { values: [999999999999989, 1e15], gcd: 1n, lcm: 999999999999989000000000000000n },
])('$values', ({ values, gcd, lcm }) => {
  it(`has the GCD ${gcd}`, () => {
    expect(calculateListGcd(values.map(BigInt))).toBe(gcd);
  });

  it(`has the LCM ${lcm}`, () => {
    expect(calculateListLcm(values.map(BigInt))).toBe(lcm);
  });
});

it('returns null for an LCM of more than 200 digits', () => {
  expect(calculateListLcm(createRange(1000, 1).map(BigInt))).toBeNull();
});
