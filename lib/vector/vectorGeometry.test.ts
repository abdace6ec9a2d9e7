import Fraction from 'fraction.js';

import {
  calculateAngleDegrees,
  calculateMagnitude,
  calculateUnitVector,
  projectVector,
} from './vectorGeometry';

function parseVector(text: string) {
  return text.split(' ').map((component) => new Fraction(component));
}

describe('calculateAngleDegrees', () => {
  it.each([
    ['0.1 0.2 0.3', '1/3 2/3 1', '0'],
    ['1 1 1', '-7 -7 -7', '180'],
    ['1 2', '-2 1', '90'],
  ])('between (%s) and (%s) is exactly %s', (left, right, expected) => {
    expect(calculateAngleDegrees(parseVector(left), parseVector(right))?.toString()).toBe(expected);
  });

  it.each([
    ['1 2 3', '4 5 6', '12.9331544919'],
    ['1 0', '-1 1', '135'],
    ['1 0', '1 0.000000000000000000000000000001', '5.72957795131e-29'],
  ])('between (%s) and (%s) rounds to %s', (left, right, expected) => {
    const actual = calculateAngleDegrees(parseVector(left), parseVector(right));
    expect(actual?.toSignificantDigits(12).toString()).toBe(expected);
  });

  it('is null for a zero vector', () => {
    expect(calculateAngleDegrees(parseVector('1 2'), parseVector('0 0'))).toBeNull();
  });
});

it('calculates a magnitude', () => {
  expect(calculateMagnitude(parseVector('2 -3 6')).toString()).toBe('7');
});

it('calculates a unit vector', () => {
  expect(calculateUnitVector(parseVector('3 -4'))?.map(String)).toEqual(['0.6', '-0.8']);
});

it('returns no unit vector for a zero vector', () => {
  expect(calculateUnitVector(parseVector('0 0'))).toBeNull();
});

it.each([
  ['1 2 3', '128/77 160/77 192/77'],
  ['0 0 0', '0 0 0'],
])('projects (%s) onto (4 5 6)', (vector, expected) => {
  expect(projectVector(parseVector(vector), parseVector('4 5 6'))).toEqual(parseVector(expected));
});

it('returns no projection onto a zero vector', () => {
  expect(projectVector(parseVector('1 2'), parseVector('0 0'))).toBeNull();
});
