import fc from 'fast-check';

import { catchInputError } from '@/lib/InputError';

import { parseFormula } from './parseFormula';

function getAtomCounts(text: string) {
  const { atoms } = parseFormula(text);
  return Object.fromEntries(atoms.map(({ element, count }) => [element.symbol, count.toNumber()]));
}

function getErrorMessage(text: string) {
  return catchInputError(() => parseFormula(text)).error?.message;
}

describe('parseFormula', () => {
  it.each([
    ['CH3COOH', { C: 2, H: 4, O: 2 }],
    ['Ca3(PO4)2', { Ca: 3, P: 2, O: 8 }],
    ['Fe4[Fe(CN)6]3', { Fe: 7, C: 18, N: 18 }],
    ['{[Co(NH3)4(OH)2]3Co}Br6', { Co: 4, N: 12, H: 42, O: 6, Br: 6 }],
    ['3CaO·Al2O3', { Ca: 3, O: 6, Al: 2 }],
    ['Al2O3.2SiO2.2H2O', { Al: 2, O: 9, Si: 2, H: 4 }],
    ['K2CO3.1.5H2O', { K: 2, C: 1, O: 4.5, H: 3 }],
    ['K2CO3·1½H2O', { K: 2, C: 1, O: 4.5, H: 3 }],
    ['CoCl3.6NH3', { Co: 1, Cl: 3, N: 6, H: 18 }],
    ['C(S)', { C: 1, S: 1 }],
  ])('counts the atoms of %s', (text, expected) => {
    expect(getAtomCounts(text)).toEqual(expected);
  });

  it.each([
    'CuSO4·5H2O',
    'CuSO4.5H2O',
    'CuSO4*5H2O',
    'CuSO4•5H2O',
    'CuSO₄·5H₂O',
    ' Cu SO 4 · 5 H 2 O ',
    'CuSO4·5H2O (s)',
    'CuSO4(H2O)5(aq)',
  ])('reads "%s" as a pentahydrate', (text) => {
    expect(getAtomCounts(text)).toEqual({ Cu: 1, S: 1, O: 9, H: 10 });
  });

  it.each(['CaSO4·0.5H2O', 'CaSO4.0.5H2O', 'CaSO4·0,5H2O', 'CaSO4·½H2O', 'CaSO4·1/2H2O'])(
    'reads %s as a hemihydrate',
    (text) => {
      expect(getAtomCounts(text)).toEqual({ Ca: 1, S: 1, O: 4.5, H: 1 });
    },
  );

  it.each([
    ['h2o', { H: 2, O: 1 }],
    ['nacl', { Na: 1, Cl: 1 }],
    ['ca(oh)2(aq)', { Ca: 1, O: 2, H: 2 }],
  ])('capitalizes %s, which has one reading', (text, expected) => {
    expect(getAtomCounts(text)).toEqual(expected);
  });

  it.each([
    ['SO4²⁻', { S: 1, O: 4 }],
    ['SO4^2-', { S: 1, O: 4 }],
    ['Fe³⁺(aq)', { Fe: 1 }],
    ['Fe(3+)', { Fe: 1 }],
    ['NH₄⁺', { N: 1, H: 4 }],
    ['OH−', { O: 1, H: 1 }],
  ])('leaves the charge of %s out of the counts', (text, expected) => {
    expect(getAtomCounts(text)).toEqual(expected);
  });

  it.each(['Fe3+', 'Fe+3', 'NH4+', 'SO42-', 'SO4 2-', '[Fe(CN)6]3−', 'Ca2+(aq)'])(
    'refuses %s, whose last digit may be a charge',
    (text) => {
      expect(getErrorMessage(text)).toContain('could be a count or a charge');
    },
  );

  it.each([
    ['co', 'This could be CO or Co.'],
    ['H2Xx', '“Xx” is not an element symbol'],
    ['h2xq', '“xq” is not an element symbol'],
    ['Nacl', '“Nacl” is not an element symbol. Did you mean NaCl?'],
    ['Ca(OH2', 'The bracket “(” is not closed'],
    ['K4[Fe(CN)6', 'The bracket “[” is not closed'],
    ['CaOH)2', 'The bracket “)” was never opened'],
    ['Ca(OH]2', 'The bracket “(” is closed by “]”'],
    ['Ca()2', 'Put an element between the brackets'],
    ['Ca(2OH)', 'Put an element after “(”'],
    ['C02', 'For oxygen, type the letter O'],
    ['CuSO4·5H20', 'For oxygen, type the letter O'],
    ['Fe³', '“³” does not belong here'],
    ['Na+Cl', '“+” does not belong here'],
    ['H2O💧', '“💧” does not belong here'],
    ['Fe(III)Cl3', '“(III)” looks like an oxidation state'],
    ['(C2H4)n', 'Replace n with the number of units'],
    ['(c2h4)n', 'Replace n with the number of units'],
    ['CuSO4 5H2O', 'put a dot there for a hydrate'],
    ['NaCl 2H2O', 'put a dot there for a hydrate'],
    ['CuSO4·', 'Put a formula on both sides of the dot'],
    ['CuSO4·0H2O', 'must be more than 0'],
    ['Fe0.95O', 'must be a whole number'],
    ['Fe2.5O4', 'must be a whole number'],
    ['Cu1.8S', 'must be a whole number'],
    ['YBa2Cu3O6.5', 'must be a whole number'],
    ['2H2O', 'Leave out the number before the formula'],
    ['(aq)', 'Enter a formula'],
  ])('names the error in %s', (text, expected) => {
    expect(getErrorMessage(text)).toContain(expected);
  });

  it.each([
    ['200 characters', 'H'.repeat(201)],
    ['10 levels of brackets', `${'('.repeat(11)}H${')'.repeat(11)}`],
    ['a billion atoms', '((H1000)1000)1001'],
  ])('refuses more than %s', (limit, text) => {
    expect(getErrorMessage(text)).toContain(`at most ${limit}`);
  });

  it('returns atoms or an InputError for any sequence of formula characters', () => {
    const unit = fc.constantFrom(...'HCOhcoNa0125()[].·,/½₂²+-^ ');
    const property = fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
      const { value, error } = catchInputError(() => parseFormula(text));
      return error !== undefined || value.totalAtomCount.greaterThan(0);
    });
    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});
