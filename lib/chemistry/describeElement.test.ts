import type { NumberFormat } from '@/lib/number/numberFormat';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { describeElement } from './describeElement';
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
