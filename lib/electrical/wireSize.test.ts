import { Decimal } from '@/lib/number/decimal';

import { calculateVoltageDrop, findMetricSize, selectWire } from './wireSize';
import { WIRES } from './wireTable';

function createRun({ volts = 120, amperes = 20, feet = 10, dropPercent = 3, ...options }) {
  return {
    supply: 'single-phase',
    material: 'copper',
    temperatureRating: '60',
    isContinuous: false,
    voltage: new Decimal(volts),
    current: new Decimal(amperes),
    lengthMeters: Decimal.mul(feet, '0.3048'),
    maxDropPercent: new Decimal(dropPercent),
    ...options,
  };
}

function getCopperWire(wireName) {
  return WIRES.copper.find(({ name }) => name === wireName);
}

describe('selectWire', () => {
  it.each([
    [{ feet: 100 }, '8 AWG', 'voltage-drop'],
    [{ feet: 10 }, '12 AWG', 'ampacity'],
    [{ feet: 40 }, '12 AWG', 'both'],
    [{ amperes: 1 }, '14 AWG', 'none'],
    [{ amperes: 1, material: 'aluminum' }, '12 AWG', 'none'],
    [{ amperes: 20.001 }, '10 AWG', 'ampacity'],
    [{ amperes: 16, isContinuous: true }, '12 AWG', 'ampacity'],
    [{ amperes: 16.1, isContinuous: true }, '10 AWG', 'ampacity'],
    [{ amperes: 50 }, '6 AWG', 'ampacity'],
    [{ amperes: 50, temperatureRating: '75' }, '8 AWG', 'ampacity'],
    [{ amperes: 55, temperatureRating: '90' }, '8 AWG', 'ampacity'],
    [{ amperes: 16, temperatureRating: '75' }, '12 AWG', 'small-conductor'],
    [{ amperes: 21, temperatureRating: '75' }, '10 AWG', 'small-conductor'],
    [{ amperes: 31, temperatureRating: '90' }, '8 AWG', 'small-conductor'],
    [{ amperes: 16, temperatureRating: '75', material: 'aluminum' }, '10 AWG', 'small-conductor'],
    [{ amperes: 26, temperatureRating: '75', material: 'aluminum' }, '8 AWG', 'small-conductor'],
    [{ feet: 100, material: 'aluminum' }, '6 AWG', 'voltage-drop'],
    [{ volts: 100, feet: 100, dropPercent: 3.112 }, '8 AWG', 'voltage-drop'],
    [{ volts: 100, feet: 100, dropPercent: 3.111 }, '6 AWG', 'voltage-drop'],
  ])('sizes %j as %s, decided by %s', (options, name, decidingLimit) => {
    expect(selectWire(createRun(options))).toMatchObject({ wire: { name }, decidingLimit });
  });

  it.each([
    [{ amperes: 321 }, 'cannot carry this load'],
    [{ feet: 5000 }, 'drops too much voltage'],
  ])('reports that no size is enough for %j', (options, cause) => {
    expect(() => selectWire(createRun(options))).toThrow(
      `No listed size is enough. Even 500 kcmil ${cause}`,
    );
  });
});

it.each([
  [{ supply: 'dc' }, '3.112'],
  [{ supply: 'single-phase' }, '3.112'],
  [{ supply: 'three-phase' }, '2.695'],
  [{ isContinuous: true }, '3.112'],
])('calculates the drop on 100 ft of 8 AWG with %j as %s V', (options, expected) => {
  const { volts } = calculateVoltageDrop(
    getCopperWire('8 AWG'),
    createRun({ feet: 100, ...options }),
  );
  expect(volts.toFixed(3)).toBe(expected);
});

it.each([
  ['14 AWG', 2.5],
  ['8 AWG', 10],
  ['3 AWG', 35],
  ['1/0 AWG', 70],
  ['500 kcmil', 300],
])('rounds the area of %s up to %d mm²', (name, expected) => {
  expect(findMetricSize(getCopperWire(name))).toBe(expected);
});
