import fc from 'fast-check';

import { Decimal, sumDecimals } from '@/lib/number/decimal';
import { FUEL_ECONOMY } from '@/lib/units/quantities/fuelEconomy';
import { LENGTH } from '@/lib/units/quantities/length';
import { VOLUME } from '@/lib/units/quantities/volume';
import { getUnit, type Quantity } from '@/lib/units/unit';

import { calculateFuelCost } from './fuelCost';
import { FUEL_PRICE } from './fuelPrice';
import { calculateKilometersPerLiter, calculateOdometerDistance } from './mileage';
import { selectEconomyUnit } from './resultUnits';

function buildMeasurement(quantity: Quantity, text: string, unitId: string) {
  const unit = getUnit(quantity, unitId);
  const value = new Decimal(text);
  return { value, unit, baseValue: unit.convertToBase(value) };
}

const TRIP = {
  distance: buildMeasurement(LENGTH, '450', 'kilometer'),
  economy: buildMeasurement(FUEL_ECONOMY, '6.5', 'liter-per-100-kilometers'),
  price: buildMeasurement(FUEL_PRICE, '1.80', 'per-liter'),
  isRoundTrip: false,
  personCount: 1,
};

describe('calculateFuelCost', () => {
  it.each([
    ['1.80', 'per-liter', '29.2500', '52.65'],
    ['1.799', 'per-liter', '29.2500', '52.62'],
    ['0', 'per-liter', '29.2500', '0'],
    ['3.50', 'per-us-gallon', '7.7270', '27.04'],
    ['7', 'per-uk-gallon', '6.4341', '45.04'],
  ])('at %s %s needs %s and costs %s', (priceText, unitId, expectedFuel, expectedCost) => {
    const price = buildMeasurement(FUEL_PRICE, priceText, unitId);
    const { fuel, cost } = calculateFuelCost({ ...TRIP, price });
    expect([fuel.value.toFixed(4), cost.toFixed()]).toEqual([expectedFuel, expectedCost]);
  });

  it('rounds an exact half cent up despite the unit conversions', () => {
    const { cost } = calculateFuelCost({
      ...TRIP,
      distance: buildMeasurement(LENGTH, '150', 'mile'),
      economy: buildMeasurement(FUEL_ECONOMY, '30', 'mile-per-us-gallon'),
      price: buildMeasurement(FUEL_PRICE, '3.499', 'per-us-gallon'),
    });
    expect(cost.toFixed()).toBe('17.5');
  });

  it('doubles the cost of a round trip, but not the cost per distance', () => {
    const { cost, costPerDistance } = calculateFuelCost({ ...TRIP, isRoundTrip: true });
    expect([cost.toFixed(2), costPerDistance.toFixed(6)]).toEqual(['105.30', '0.117000']);
  });

  it('returns shares that sum to the cost', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100 }), (personCount) => {
        const { shares } = calculateFuelCost({ ...TRIP, personCount });
        const amounts = shares.map((share) => share.amount.times(share.personCount));
        expect(sumDecimals(amounts).toFixed()).toBe('52.65');
      }),
      { seed: 1 },
    );
  });
});

it('calculates 12.7543112229 km/L for 300 mi on 10 US gal', () => {
  const actual = calculateKilometersPerLiter({
    distance: buildMeasurement(LENGTH, '300', 'mile'),
    fuel: buildMeasurement(VOLUME, '10', 'us-gallon'),
  });
  expect(actual.toFixed(10)).toBe('12.7543112229');
});

it.each([99, 100])('rejects the end reading %i after the start reading 100', (endReading) => {
  expect(() =>
    calculateOdometerDistance(new Decimal(100), new Decimal(endReading), getUnit(LENGTH, 'mile')),
  ).toThrow('The end reading must be higher than the start reading');
});

it.each([
  ['kilometer', 'liter', 'L/100 km'],
  ['mile', 'us-gallon', 'US mpg'],
  ['mile', 'uk-gallon', 'UK mpg'],
  ['mile', 'liter', 'UK mpg'],
])('states the economy for %s and %s in %s', (distanceUnitId, volumeUnitId, expected) => {
  const actual = selectEconomyUnit(getUnit(LENGTH, distanceUnitId), getUnit(VOLUME, volumeUnitId));
  expect(actual.symbol).toBe(expected);
});
