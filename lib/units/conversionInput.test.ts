import {
  changeSideUnit,
  getSideTexts,
  parseConversionInput,
  setUnitPair,
  swapSides,
  type ConversionInput,
  type Side,
} from './conversionInput';
import { LENGTH } from './quantities/length';

const DECIMALS = 2;

function createInput(
  texts: string[],
  from: string,
  to: string,
  sourceSide: Side = 'from',
): ConversionInput {
  return { unitIds: { from, to }, sourceSide, source: { texts } };
}

/** Returns the boxes and the unit of both sides, such as "1 mile → 1.61 kilometer". */
function formatSides(input: ConversionInput, decimals = DECIMALS): string {
  const formatSide = (side: Side) =>
    [...getSideTexts(input, LENGTH, side, decimals), input.unitIds[side]].join(' ').trim();
  return `${formatSide('from')} → ${formatSide('to')}`;
}

describe('parseConversionInput', () => {
  it.each([
    ['typed text', createInput(['7'], 'inch', 'meter', 'to')],
    ['a calculated value', swapSides(createInput(['1'], 'picometer', 'foot-inch'), LENGTH)],
  ])('restores %s', (_, input) => {
    expect(parseConversionInput(JSON.parse(JSON.stringify(input)), LENGTH)).toEqual(input);
  });

  it.each([
    ['no saved input', undefined],
    ['a value of another shape', '12'],
    ['an unknown unit', createInput(['7'], 'cubit', 'meter')],
    [
      'a value that is not finite',
      { ...createInput([], 'inch', 'meter'), source: { value: 'NaN' } },
    ],
  ])('returns the example for %s', (_, savedInput) => {
    expect(formatSides(parseConversionInput(savedInput, LENGTH))).toBe('1 mile → 1.61 kilometer');
  });
});

describe('getSideTexts', () => {
  it.each([
    ['1 1/2 inch → 3.81 centimeter', createInput(['1 1/2'], 'inch', 'centimeter')],
    ['3.94 inch → 10 centimeter', createInput(['10'], 'inch', 'centimeter', 'to')],
    ['180 centimeter → 5 10.87 foot-inch', createInput(['180'], 'centimeter', 'foot-inch')],
    ['-0 6 foot-inch → -15.24 centimeter', createInput(['-0', '6'], 'foot-inch', 'centimeter')],
    ['12abc inch → centimeter', createInput(['12abc'], 'inch', 'centimeter')],
  ])('shows %s', (expected, input) => {
    expect(formatSides(input)).toBe(expected);
  });
});

describe('swapSides', () => {
  it('keeps the typed number on its side', () => {
    expect(formatSides(swapSides(createInput(['1'], 'meter', 'foot'), LENGTH))).toBe(
      '1 foot → 0.3 meter',
    );
  });

  it('returns the exact input after two swaps with a compound unit', () => {
    const actual = swapSides(swapSides(createInput(['1'], 'meter', 'foot-inch'), LENGTH), LENGTH);
    expect(formatSides(actual, 33)).toMatch(/^1 meter/);
  });

  it('keeps text that is not a number', () => {
    expect(formatSides(swapSides(createInput(['1..2'], 'meter', 'foot'), LENGTH))).toBe(
      '1..2 foot → meter',
    );
  });
});

describe('setUnitPair', () => {
  it('keeps the unrounded amount of a calculated from side', () => {
    const input = createInput(['1'], 'mile', 'kilometer', 'to');
    const actual = setUnitPair(input, LENGTH, { from: 'mile', to: 'millimeter' });
    expect(formatSides(actual)).toBe('0.62 mile → 1000000 millimeter');
  });
});

describe('changeSideUnit', () => {
  it.each<[string, Side, string, string]>([
    ['keeps the typed number', 'from', 'inch', '2 inch → 5.08 centimeter'],
    ['recalculates the result', 'to', 'yard', '2 meter → 2.19 yard'],
    ['exchanges equal units', 'from', 'centimeter', '2 centimeter → 0.02 meter'],
    [
      'keeps the amount in a compound unit',
      'from',
      'foot-inch',
      '6 6.74 foot-inch → 200 centimeter',
    ],
  ])('%s', (_, side, unitId, expected) => {
    const input = createInput(['2'], 'meter', 'centimeter');
    expect(formatSides(changeSideUnit(input, LENGTH, side, unitId))).toBe(expected);
  });
});
