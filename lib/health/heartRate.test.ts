import { calculateHeartRateZones } from './heartRate';

function getZoneRanges(ageYears: number, restingBpm: number | null) {
  const { zones } = calculateHeartRateZones(ageYears, restingBpm);
  return zones.map(({ minBpm, maxBpm }) => `${minBpm}-${maxBpm}`);
}

it('takes shares of the maximum without a resting rate', () => {
  expect(getZoneRanges(40, null)).toEqual(['90-108', '108-126', '126-144', '144-162', '162-180']);
});

it('takes shares of the reserve with a resting rate', () => {
  expect(getZoneRanges(40, 60)).toEqual(['120-132', '132-144', '144-156', '156-168', '168-180']);
});

it('rounds half a beat up', () => {
  expect(getZoneRanges(45, null)).toEqual(['88-105', '105-123', '123-140', '140-158', '158-175']);
});

it.each([180, 181])('rejects a resting rate of %s at a maximum of 180', (restingBpm) => {
  expect(() => calculateHeartRateZones(40, restingBpm)).toThrow('must be below the maximum');
});
