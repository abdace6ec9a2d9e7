import fc from 'fast-check';

import { Decimal } from '@/lib/number/decimal';
import { createClipboardFormatter, createDisplayFormatter } from '@/lib/number/numberFormatter';

import { createComplex, divideComplex } from './complex';
import { findAxisLimit } from './findAxisLimit';
import { formatAngle, formatComplex, formatPolar } from './formatComplex';
import { convertAngle, convertFromPolar, convertToPolar } from './polar';
import { findComplexRoots, findPrincipalPolar, raiseComplex } from './powers';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

describe('divideComplex', () => {
  it('rejects a zero divisor', () => {
    expect(() => divideComplex(createComplex(1, 1), createComplex(0, 0))).toThrow(
      'Cannot divide by zero',
    );
  });
});

describe('convertToPolar', () => {
  it.each([
    [3, 4, 'deg', '5 ∠ 53.1301023542°'],
    [-1, -1, 'deg', '1.4142135624 ∠ −135°'],
    [-2, -0, 'deg', '2 ∠ 180°'],
    [0, -2, 'rad', '2 ∠ −1.5707963268 rad'],
    [-2, 0, 'pi', '2 ∠ π'],
    [-1, -1, 'pi', '1.4142135624 ∠ −(3/4)π'],
    [3, 4, 'pi', '5 ∠ 0.2951672353π'],
    [0, 0, 'deg', '0'],
  ] as const)('converts (%d, %d) in %s to %s', (real, imaginary, unit, expected) => {
    expect(formatPolar(convertToPolar(createComplex(real, imaginary)), unit, formatter)).toBe(
      expected,
    );
  });
});

describe('formatAngle', () => {
  it('copies a fraction of π with an ASCII minus', () => {
    const clipboardFormatter = createClipboardFormatter({ decimals: 10, numberFormat: 'dot' });
    expect(formatAngle(new Decimal(-135), 'pi', clipboardFormatter)).toBe('-(3/4)π');
  });
});

describe('convertFromPolar', () => {
  it.each([
    [90, 'deg', '2i'],
    [-540, 'deg', '−2'],
    [150, 'deg', '−1.7320508076 + i'],
    [240, 'deg', '−1 − 1.7320508076i'],
    [1.5, 'pi', '−2i'],
    [1, 'rad', '1.0806046117 + 1.6829419696i'],
  ] as const)('converts modulus 2 at %d %s to %s', (angle, unit, expected) => {
    const angleDegrees = convertAngle(new Decimal(angle), unit, 'deg');
    expect(
      formatComplex(convertFromPolar({ modulus: new Decimal(2), angleDegrees }), formatter),
    ).toBe(expected);
  });
});

describe('raiseComplex', () => {
  it.each([
    [0, 1, 2, '−1'],
    [0, 1, 999, '−i'],
    [1, 1, -2, '−0.5i'],
    [3, 4, 0, '1'],
    [3, 4, 0.5, '2 + i'],
    [-4, 0, 1.5, '−8i'],
    [0, 0, 0.5, '0'],
  ])('raises (%d, %d) to %d as %s', (real, imaginary, exponent, expected) => {
    const actual = raiseComplex(createComplex(real, imaginary), new Decimal(exponent)).value;
    expect(formatComplex(actual, formatter)).toBe(expected);
  });

  it('leaves no residue in a real power of a polar base', () => {
    const base = convertFromPolar({ modulus: new Decimal(2), angleDegrees: new Decimal(60) });
    expect(formatComplex(raiseComplex(base, new Decimal(3)).value, formatter)).toBe('−8');
  });

  it.each([0, -1])('rejects 0 to the power %d', (exponent) => {
    expect(() => raiseComplex(createComplex(0, 0), new Decimal(exponent))).toThrow(
      '0 can only be raised to a positive power',
    );
  });
});

describe('findPrincipalPolar', () => {
  it.each([
    [1, 1, 6, '8 ∠ −90°'],
    [1, -1, 4, '4 ∠ 180°'],
    [-1, 1e-60, 2, '1 ∠ −1.1459155903E−58°'],
  ])('of (%d, %d) to the power %d is %s', (real, imaginary, exponent, expected) => {
    const power = raiseComplex(createComplex(real, imaginary), new Decimal(exponent));
    expect(formatPolar(findPrincipalPolar(power), 'deg', formatter)).toBe(expected);
  });
});

describe('findComplexRoots', () => {
  it('lists the cube roots of −8 from the principal root', () => {
    const roots = findComplexRoots(convertToPolar(createComplex(-8, 0)), 3);
    expect(roots.map(({ value }) => formatComplex(value, formatter))).toEqual([
      '1 + 1.7320508076i',
      '−2',
      '1 − 1.7320508076i',
    ]);
  });

  it('returns roots whose power is the radicand', () => {
    const part = fc.integer({ min: -9, max: 9 });
    fc.assert(
      fc.property(part, part, fc.integer({ min: 2, max: 12 }), (real, imaginary, degree) => {
        const radicand = createComplex(real, imaginary);
        for (const { value } of findComplexRoots(convertToPolar(radicand), degree)) {
          expect(formatComplex(raiseComplex(value, new Decimal(degree)).value, formatter)).toBe(
            formatComplex(radicand, formatter),
          );
        }
      }),
      { seed: 1 },
    );
  });
});

describe('findAxisLimit', () => {
  it.each([
    [-7, -24, '30'],
    [0, 0, '1'],
  ])('bounds (%d, %d) by %s', (real, imaginary, expected) => {
    expect(findAxisLimit([createComplex(real, imaginary)]).toString()).toBe(expected);
  });
});
