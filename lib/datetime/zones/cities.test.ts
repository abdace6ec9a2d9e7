import { ADDITIONAL_CITY_NAMES } from './additionalNames';
import { findZoneGroup, getZoneCity, listCityEntries } from './cities';

const cities = listCityEntries().map(({ city }) => city);

describe('listCityEntries', () => {
  it.each([
    ['Mumbai', 'Asia/Kolkata'],
    ['Seattle', 'America/Los_Angeles'],
    ['Melbourne', 'Australia/Melbourne'],
    ['UTC', 'UTC'],
  ])('lists %s once, in %s', (name, zoneName) => {
    expect(cities.filter((city) => city.name === name)).toEqual([{ name, zoneName }]);
  });

  it('has no duplicate entry', () => {
    expect(new Set(cities.map((city) => JSON.stringify(city))).size).toBe(cities.length);
  });

  it.each(Object.keys(ADDITIONAL_CITY_NAMES))(
    'has a group for the additional cities of %s',
    (zoneName) => {
      expect(findZoneGroup(zoneName)?.name).toBe(zoneName);
    },
  );
});

describe('getZoneCity', () => {
  it.each([
    ['America/New_York', 'New York', 'America/New_York'],
    ['America/Sao_Paulo', 'São Paulo', 'America/Sao_Paulo'],
    ['America/Detroit', 'Detroit', 'America/Detroit'],
    ['Asia/Calcutta', 'Kolkata', 'Asia/Kolkata'],
    ['Etc/UTC', 'UTC', 'UTC'],
    ['Etc/GMT+5', 'Etc/GMT+5', 'Etc/GMT+5'],
  ])('maps %s to %s', (deviceZoneName, name, zoneName) => {
    expect(getZoneCity(deviceZoneName)).toEqual({ name, zoneName });
  });
});
