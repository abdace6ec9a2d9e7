import { describeCapitalPairs } from './describeCapitalPairs';
import { parseFormula } from './parseFormula';

it.each([
  ['CUSO4', ['CU is read as carbon and uranium. For copper, type Cu.']],
  ['K2O·SIO2', ['SI is read as sulfur and iodine. For silicon, type Si.']],
  ['CuSO4', []],
  ['CO2', []],
])('describes the capital pairs of %s', (text, expected) => {
  expect(describeCapitalPairs(parseFormula(text))).toEqual(expected);
});
