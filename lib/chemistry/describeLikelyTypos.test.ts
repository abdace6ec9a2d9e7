import { describeLikelyTypos } from './describeLikelyTypos';
import { parseFormula } from './parseFormula';

it.each([
  ['CUSO4', 'CU is read as carbon and uranium. For copper, type Cu.'],
  ['K2O·SIO2', 'SI is read as sulfur and iodine. For silicon, type Si.'],
  ['Co2', 'Co is read as cobalt. For carbon and oxygen, type CO.'],
  ['CaCo3', 'Co is read as cobalt. For carbon and oxygen, type CO.'],
  ['NaCl(S)', '(S) is read as sulfur. For a solid, type (s).'],
  ['Fe203', 'The zero is read as part of a count. For oxygen, type the letter O.'],
  ['Na20', 'The zero is read as part of a count. For oxygen, type the letter O.'],
])('names the likely typo in %s', (text, expected) => {
  expect(describeLikelyTypos(parseFormula(text))).toEqual([expected]);
});

it.each(['CuSO4', 'CO2', 'Co3O4', 'NaCl(s)', 'C4H10', 'C20H42', 'C9H20'])(
  'finds no typo in %s',
  (text) => {
    expect(describeLikelyTypos(parseFormula(text))).toEqual([]);
  },
);
