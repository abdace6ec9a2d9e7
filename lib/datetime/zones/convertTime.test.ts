import { parseCalendarDate } from '../parseCalendarDate';
import { getZoneCity } from './cities';
import { convertTime, formatDayChange } from './convertTime';
import { formatClockTime } from '../time/clockTime';
import { parseClockTime } from '../time/parseClockTime';

function convertText(
  text: string,
  sourceZone: string,
  targetZone = 'UTC',
  occurrence: 'first' | 'second' = 'first',
) {
  const [dateText, timeText] = text.split(' ');
  const { kind, targets } = convertTime({
    date: parseCalendarDate(dateText, 'ymd'),
    time: parseClockTime(timeText),
    sourceCity: getZoneCity(sourceZone),
    targetCities: [getZoneCity(targetZone)],
    occurrence,
  });
  const [{ time, dayChange }] = targets;
  return { kind, target: `${formatClockTime(time, 24)} ${formatDayChange(dayChange)}` };
}

describe('convertTime', () => {
  it.each([
    ['2027-03-20 09:00', 'America/New_York', 'Europe/London', '13:00 same day'],
    ['2027-03-20 09:00', 'America/New_York', 'Asia/Kathmandu', '18:45 same day'],
    ['2027-03-20 09:00', 'America/New_York', 'Pacific/Auckland', '02:00 next day'],
    ['2027-03-14 01:59', 'America/New_York', 'UTC', '06:59 same day'],
    ['2027-03-14 03:00', 'America/New_York', 'UTC', '07:00 same day'],
    ['2027-11-07 02:00', 'America/New_York', 'UTC', '07:00 same day'],
    ['2027-12-31 23:30', 'Pacific/Pago_Pago', 'Pacific/Kiritimati', '00:30 2 days later'],
    ['2027-01-01 00:30', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', '23:30 2 days earlier'],
    ['2027-01-08 00:00:30', 'Asia/Kolkata', 'UTC', '18:30:30 previous day'],
  ])('converts %s from %s to %s', (text, sourceZone, targetZone, expected) => {
    expect(convertText(text, sourceZone, targetZone)).toEqual({ kind: 'unique', target: expected });
  });

  it.each(['2027-03-14', '2027-03-28', '2027-09-26'])(
    'keeps 02:30 on %s, which the zone of the device may skip',
    (dateText) => {
      expect(convertText(`${dateText} 02:30`, 'Asia/Tokyo', 'Asia/Seoul').target).toBe(
        '02:30 same day',
      );
    },
  );

  it.each([
    ['2027-03-14 02:30', 'America/New_York', '07:30 same day'],
    ['2027-10-03 02:15', 'Australia/Lord_Howe', '15:45 previous day'],
    ['2011-12-30 12:00', 'Pacific/Apia', '22:00 previous day'],
  ])('moves the skipped time %s in %s forward', (text, zoneName, expected) => {
    expect(convertText(text, zoneName)).toEqual({ kind: 'skipped', target: expected });
  });

  it.each([
    ['first', '2027-11-07 01:30', 'America/New_York', '05:30 same day'],
    ['second', '2027-11-07 01:30', 'America/New_York', '06:30 same day'],
    ['first', '2027-04-04 01:45', 'Australia/Lord_Howe', '14:45 previous day'],
    ['second', '2027-04-04 01:45', 'Australia/Lord_Howe', '15:15 previous day'],
  ] as const)('converts the %s occurrence of %s in %s', (occurrence, text, zoneName, expected) => {
    expect(convertText(text, zoneName, 'UTC', occurrence)).toEqual({
      kind: 'repeated',
      target: expected,
    });
  });

  it.each(['1969-12-31 12:00', '2201-01-01 12:00'])('rejects the year of %s', (text) => {
    expect(() => convertText(text, 'UTC')).toThrow('Enter a year from 1970 to 2200');
  });
});
