import { Decimal } from '@/lib/number/decimal';

import { calculateBloodAlcohol, type Drink } from './bloodAlcohol';

function createDrink(count: number, milliliters: number, strengthPercent: number): Drink {
  return {
    count: new Decimal(count),
    milliliters: new Decimal(milliliters),
    strengthPercent: new Decimal(strengthPercent),
  };
}

const INPUT = {
  sex: 'male',
  weightKilograms: new Decimal(80),
  drinks: [createDrink(3, 355, 5)],
  elapsedHours: new Decimal(2),
} as const;

it('returns 0.047% for a man of 80 kg two hours after three beers', () => {
  expect(calculateBloodAlcohol(INPUT).percent.toString()).toBe('0.047');
});

it('uses the smaller Widmark factor for a woman', () => {
  const { percent } = calculateBloodAlcohol({
    ...INPUT,
    sex: 'female',
    weightKilograms: new Decimal(60),
  });
  expect(percent.toString()).toBe('0.097');
});

it('sums different drinks', () => {
  const drinks = [createDrink(3, 355, 5), createDrink(1, 150, 12)];
  expect(calculateBloodAlcohol({ ...INPUT, drinks }).percent.toString()).toBe('0.073');
});

it('clamps the concentration at 0', () => {
  const { percent } = calculateBloodAlcohol({ ...INPUT, elapsedHours: new Decimal(12) });
  expect(percent.toString()).toBe('0');
});

it('rejects a concentration above 1%', () => {
  const drinks = [createDrink(3, 700, 40)];
  expect(() => calculateBloodAlcohol({ ...INPUT, drinks })).toThrow('Check the drinks');
});
