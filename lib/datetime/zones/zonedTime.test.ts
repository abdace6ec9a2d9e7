import { formatUtcOffset, getZonedTime } from './zonedTime';

const { DateTimeFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

describe('getZonedTime', () => {
  const instant = new Date('2027-07-01T15:30:00.750Z');

  it('reads hour 24 from Intl as hour 0 of the same date', () => {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) =>
          new DateTimeFormat(locale, { ...options, hour12: undefined, hourCycle: 'h24' }),
      );
    expect(getZonedTime(instant, 'Asia/Tokyo')).toMatchObject({
      time: 1800,
      offsetSeconds: 32_400,
    });
  });

  it('falls back to an alias when Intl rejects the zone name', () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options?.timeZone !== 'Europe/Kiev') throw new RangeError('Invalid timeZone');
      return new DateTimeFormat(locale, options);
    });
    expect(getZonedTime(instant, 'Europe/Kyiv').offsetSeconds).toBe(10_800);
  });

  it('names an unknown zone in its error', () => {
    expect(() => getZonedTime(instant, 'Europe/Unknown')).toThrow(
      'This device does not know the time zone Europe/Unknown',
    );
  });
});

describe('formatUtcOffset', () => {
  it.each([
    [0, 'UTC+0'],
    [36_000, 'UTC+10'],
    [20_700, 'UTC+5:45'],
    [-12_600, 'UTC−3:30'],
    [-2670, 'UTC−0:44:30'],
  ])('formats %d seconds as %s', (offsetSeconds, expected) => {
    expect(formatUtcOffset(offsetSeconds)).toBe(expected);
  });
});
