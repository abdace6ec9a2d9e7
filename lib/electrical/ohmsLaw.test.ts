import { Decimal } from '@/lib/number/decimal';

import { solveOhmsLaw } from './ohmsLaw';

const CIRCUIT = { voltage: '12', current: '1.5', resistance: '8', power: '18' };

it.each([
  ['voltage', 'current'],
  ['voltage', 'resistance'],
  ['voltage', 'power'],
  ['current', 'resistance'],
  ['current', 'power'],
  ['resistance', 'power'],
])('derives the circuit from %s and %s', (first, second) => {
  const actual = solveOhmsLaw({
    [first]: new Decimal(CIRCUIT[first]),
    [second]: new Decimal(CIRCUIT[second]),
  });
  const actualTexts = Object.entries(actual).map(([name, value]) => [name, value.toString()]);
  expect(Object.fromEntries(actualTexts)).toEqual(CIRCUIT);
});

it('gives no current for a voltage of 0', () => {
  expect(
    solveOhmsLaw({ voltage: new Decimal(0), resistance: new Decimal(8) }).current.toString(),
  ).toBe('0');
});

it('names the value that cannot be 0', () => {
  expect(() => solveOhmsLaw({ voltage: new Decimal(12), resistance: new Decimal(0) })).toThrow(
    'divides by the resistance',
  );
});
