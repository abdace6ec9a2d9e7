import { Decimal } from '@/lib/number/decimal';

import { ALL_QUANTITIES } from './allQuantities';
import fixture from './expectedBaseValues.fixture.json';

/** The value of 1 of each unit in its base unit, by quantity id and unit id. */
const EXPECTED_BASE_VALUES: Record<string, Record<string, string>> = fixture;
const FIXTURE_DIGITS = 15;

it('has exactly the quantities that have expected values', () => {
  const actualIds = ALL_QUANTITIES.map(({ id }) => id);
  expect(actualIds.sort()).toEqual(Object.keys(EXPECTED_BASE_VALUES).sort());
});

describe.each(ALL_QUANTITIES)('$id', ({ id: quantityId, units, example }) => {
  const expectedValues = EXPECTED_BASE_VALUES[quantityId];
  const unitIds = units.map(({ id }) => id);

  it('has exactly the units that have an expected value', () => {
    expect([...unitIds].sort()).toEqual(Object.keys(expectedValues).sort());
  });

  it.each(units)('converts 1 $id to the base unit', (unit) => {
    const actual = unit.convertToBase(new Decimal(1)).toSignificantDigits(FIXTURE_DIGITS);
    expect(actual.toString()).toBe(new Decimal(expectedValues[unit.id]).toString());
  });

  it('gives each unit its own symbol', () => {
    expect(new Set(units.map(({ symbol }) => symbol)).size).toBe(units.length);
  });

  it('names two of its units in its example', () => {
    expect(
      unitIds.filter((id) => id === example.fromUnitId || id === example.toUnitId),
    ).toHaveLength(2);
  });
});

it.each([
  ['feet', 'foot'],
  ['inches', 'inch'],
  ['metre', 'meter'],
  ['um', 'micrometer'],
  ['lbs', 'pound'],
  ['kph', 'kilometer-per-hour'],
  ['kilometres per hour', 'kilometer-per-hour'],
  ['feet per second', 'foot-per-second'],
  ['inches of mercury', 'inch-of-mercury'],
  ['sq ft', 'square-foot'],
  ['square feet', 'square-foot'],
  ['m2', 'square-meter'],
  ['litre', 'liter'],
  ['kohm', 'kiloohm'],
  ['F', 'fahrenheit'],
  ['centigrade', 'celsius'],
  ['Mb', 'megabit'],
])('has the alias "%s" for %s alone', (alias, expectedUnitId) => {
  const matches = ALL_QUANTITIES.flatMap(({ units }) => units).filter(({ aliases }) =>
    aliases?.includes(alias),
  );
  expect(matches.map(({ id }) => id)).toEqual([expectedUnitId]);
});
