import { calculateMolarMass } from './molarMass';
import { parseFormula } from './parseFormula';

describe('calculateMolarMass', () => {
  it.each([
    ['H2O', '18.015'],
    ['CuSO4·5H2O', '249.68'],
    ['CaSO4·½H2O', '145.14'],
    ['NaCl', '58.44'],
    ['C6H12O6', '180.156'],
    ['Pb(NO3)2', '331.2'],
    ['Sn', '118.710'],
    ['NaF', '41.9882'],
  ])('gives %s the meaningful digits %s', (text, expected) => {
    const { gramsPerMole, decimals } = calculateMolarMass(parseFormula(text).atoms);
    expect(gramsPerMole.toFixed(decimals)).toBe(expected);
  });

  it('gives the mass percent of each element', () => {
    const { shares } = calculateMolarMass(parseFormula('C6H12O6').atoms);
    expect(shares.map(({ massPercent }) => massPercent.toFixed(2))).toEqual([
      '40.00',
      '6.71',
      '53.28',
    ]);
  });
});
