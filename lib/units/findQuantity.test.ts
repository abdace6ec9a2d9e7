import { ALL_QUANTITIES } from './allQuantities';
import { findQuantity } from './findQuantity';

it.each([
  ['weight', 'mass'],
  ['mass', 'mass'],
  ['temp', 'temperature'],
  ['fuel', 'fuel-economy'],
  ['Fahrenheit', 'temperature'],
  ['miles', 'length'],
  ['pounds', 'mass'],
  ['kg', 'mass'],
  ['gallons', 'volume'],
  ['litres', 'volume'],
  ['sq ft', 'area'],
  ['km/h', 'speed'],
  ['bar', 'pressure'],
  ['watt', 'power'],
  ['mpg', 'fuel-economy'],
  ['amps', 'current'],
])('finds "%s" in %s', (query, expectedId) => {
  expect(findQuantity(ALL_QUANTITIES, query)?.id).toBe(expectedId);
});

it.each(['', ' ', 'converter'])('finds no quantity for "%s"', (query) => {
  expect(findQuantity(ALL_QUANTITIES, query)).toBeUndefined();
});
