// Expected times come from PyEphem.
import { parseCalendarDate } from '@/lib/datetime/parseCalendarDate';

import { describeEndlessTwilight, describeHorizon } from './describeSunDay';
import { calculateSunDay } from './sun';
import { resolveZonedDay } from './zonedDay';

const LOCATIONS = {
  London: { latitude: 51.5074, longitude: -0.1278, zoneName: 'Europe/London' },
  'London on Tokyo time': { latitude: 51.5074, longitude: -0.1278, zoneName: 'Asia/Tokyo' },
  Kiritimati: { latitude: 1.87, longitude: -157.43, zoneName: 'Pacific/Kiritimati' },
  Sydney: { latitude: -33.8688, longitude: 151.2093, zoneName: 'Australia/Sydney' },
  Reykjavik: { latitude: 64.1466, longitude: -21.9426, zoneName: 'Atlantic/Reykjavik' },
  Tromso: { latitude: 69.6492, longitude: 18.9553, zoneName: 'Europe/Oslo' },
  'South Pole': { latitude: -90, longitude: 0, zoneName: 'UTC' },
};

const TOLERANCE_MS = 30_000;

function calculateForLocation(locationName: keyof typeof LOCATIONS, isoDate: string) {
  const { zoneName, ...coordinates } = LOCATIONS[locationName];
  return calculateSunDay(coordinates, resolveZonedDay(parseCalendarDate(isoDate, 'ymd'), zoneName));
}

function expectOneInstantNear(actual: Date[], expected: string) {
  expect(actual).toHaveLength(1);
  expect(Math.abs(actual[0].getTime() - Date.parse(expected))).toBeLessThan(TOLERANCE_MS);
}

describe('calculateSunDay', () => {
  it.each([
    ['London', '2027-06-21', '04:43:10+01:00', '21:21:30+01:00'],
    ['London', '2027-03-28', '06:45:45+01:00', '19:26:40+01:00'],
    ['London', '2027-10-31', '06:51:45Z', '16:35:50Z'],
    ['London on Tokyo time', '2027-06-21', '12:43:10+09:00', '05:21:15+09:00'],
    ['Kiritimati', '2027-06-21', '06:24:30+14:00', '18:38:20+14:00'],
    ['Sydney', '2027-06-21', '07:00:00+10:00', '16:53:45+10:00'],
    ['Reykjavik', '2027-06-21', '02:55:20Z', '00:03:35Z'],
  ] as const)('finds sunrise and sunset in %s on %s', (locationName, date, sunrise, sunset) => {
    const { horizon } = calculateForLocation(locationName, date);
    expectOneInstantNear(horizon.ascents, `${date}T${sunrise}`);
    expectOneInstantNear(horizon.descents, `${date}T${sunset}`);
  });

  it('finds civil twilight during the polar night', () => {
    const [civil] = calculateForLocation('Tromso', '2027-12-21').twilights;
    expectOneInstantNear(civil.ascents, '2027-12-21T09:31:10+01:00');
    expectOneInstantNear(civil.descents, '2027-12-21T13:53:05+01:00');
  });

  it.each([
    ['London', '2027-06-21', 16.64],
    ['Reykjavik', '2027-06-21', 21.14],
    ['Tromso', '2027-05-17', 22.64],
    ['Tromso', '2027-07-28', 22.19],
    ['Tromso', '2027-06-21', 24],
    ['Tromso', '2027-12-21', 0],
  ] as const)('sums the daylight in %s on %s to %d hours', (locationName, date, expected) => {
    expect(calculateForLocation(locationName, date).daylightSeconds / 3600).toBeCloseTo(
      expected,
      1,
    );
  });
});

describe('describeHorizon', () => {
  it.each([
    ['London', '2027-06-21', undefined],
    ['Tromso', '2027-06-21', 'The Sun stays above the horizon all day'],
    ['South Pole', '2027-06-21', 'The Sun stays below the horizon all day'],
    ['Tromso', '2027-05-17', 'The Sun rises but does not set on this date'],
    ['Tromso', '2027-07-28', 'The Sun sets twice on this date'],
    ['Reykjavik', '2027-06-21', 'In this time zone, sunset comes before sunrise'],
  ] as const)('describes %s on %s as %j', (locationName, date, expected) => {
    expect(describeHorizon(calculateForLocation(locationName, date).horizon)).toBe(expected);
  });
});

describe('describeEndlessTwilight', () => {
  it.each([
    ['London', 'Astronomical twilight never ends'],
    ['Reykjavik', 'Civil twilight never ends'],
  ] as const)('names the darkest stage of midsummer in %s', (locationName, expected) => {
    expect(describeEndlessTwilight(calculateForLocation(locationName, '2027-06-21'))).toContain(
      expected,
    );
  });

  it.each(['Sydney', 'Tromso', 'South Pole'] as const)(
    'returns undefined for %s in June',
    (locationName) => {
      expect(
        describeEndlessTwilight(calculateForLocation(locationName, '2027-06-21')),
      ).toBeUndefined();
    },
  );
});
