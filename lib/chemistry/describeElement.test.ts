import type { NumberFormat } from '@/lib/number/numberFormat';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { describeElement, formatAbridgedMass } from './describeElement';
import { ELEMENTS } from './elements';

function getProperties(atomicNumber: number, numberFormat: NumberFormat = 'dot') {
  const formatter = createDisplayFormatter({ decimals: 2, numberFormat });
  const properties = describeElement(ELEMENTS[atomicNumber - 1], formatter);
  return Object.fromEntries(properties.map(({ label, value }) => [label, value]));
}

describe('describeElement', () => {
  it.each([
    [1, 'Boiling point', '20.28 K (−252.87 °C)'],
    [1, 'Density', '0.00008988 g/cm³'],
    [26, 'Melting point', '1,811 K (1,538 °C)'],
    [30, 'Electron configuration', '[Ar] 4s² 3d¹⁰'],
    [33, 'Sublimation point', '887 K (614 °C)'],
    [43, 'Isotope mass', '96.90636 u'],
  ])('gives element %i the %s %s', (atomicNumber, label, expected) => {
    expect(getProperties(atomicNumber)[label]).toBe(expected);
  });

  it.each([
    [32, '72.630 u'],
    [50, '118.710 u'],
    [51, '121.760 u'],
    [52, '127.60 u'],
    [66, '162.500 u'],
    [79, '196.966570 u'],
    [83, '208.98040 u'],
  ])('keeps the published trailing zeros of element %i: %s', (atomicNumber, expected) => {
    expect(getProperties(atomicNumber)['Atomic mass']).toBe(expected);
  });

  it.each(['Group', 'Boiling point', 'Density'])(
    'leaves out the missing %s of californium',
    (label) => {
      expect(getProperties(98)).not.toHaveProperty([label]);
    },
  );

  it('follows the number format', () => {
    expect(getProperties(26, 'comma')['Atomic mass']).toBe('55,845 u');
  });
});

it.each([
  [1, '1.008'],
  [10, '20.180'],
  [43, '[97]'],
  [53, '126.90'],
  [82, '207.2'],
])('abridges the mass of element %i to %s', (atomicNumber, expected) => {
  const formatter = createDisplayFormatter({ decimals: 2, numberFormat: 'dot' });
  expect(formatAbridgedMass(ELEMENTS[atomicNumber - 1], formatter)).toBe(expected);
});
