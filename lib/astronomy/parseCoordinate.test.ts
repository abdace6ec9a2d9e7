import { parseCoordinate } from './parseCoordinate';

describe('parseCoordinate', () => {
  it.each([
    ['51.5074', 51.5074],
    ['51,507', 51.507],
    [' +51.5074° ', 51.5074],
    ['51.5074,', 51.5074],
    ['51.', 51],
    ['−33.87', -33.87],
    ['33.87 s', -33.87],
    ['S 33.87', -33.87],
    ['51.5074° N', 51.5074],
    ['51°30′27″N', 51.5075],
    [`51° 30' 27" N`, 51.5075],
    ['51º30’27”', 51.5075],
    ['51 30 27', 51.5075],
    ['51:30:27', 51.5075],
    ['N51°30,45′', 51.5075],
    ['-0°30′', -0.5],
    ['90', 90],
  ])('reads the latitude %j as %d', (text, expected) => {
    expect(parseCoordinate(text, 'latitude')).toBeCloseTo(expected, 9);
  });

  it.each([
    ['0.1278 W', -0.1278],
    ['-.5', -0.5],
    ['151.2E', 151.2],
    ['-180', -180],
  ])('reads the longitude %j as %d', (text, expected) => {
    expect(parseCoordinate(text, 'longitude')).toBe(expected);
  });

  it.each([
    ['', 'Enter a latitude'],
    ['90.01', 'Enter a latitude from −90° to 90°'],
    ['0.1278 W', 'A latitude takes N or S'],
    ['-33 S', 'Use either a sign or S, not both'],
    ['51°60′', 'Minutes and seconds must be below 60'],
    ['51°30.5′27″', 'Only the last number can have decimals'],
    ['51.5074, -0.1278', 'Enter only the latitude here'],
    ['48.85, 2.35', 'Enter only the latitude here'],
    ['48, 2', 'Enter only the latitude here'],
    ['51°30′27″N 0°7′40″W', 'Enter only the latitude here'],
    ['London', 'Enter degrees as a number or as 51°30′27″N'],
  ])('rejects the latitude %j with %j', (text, expected) => {
    expect(() => parseCoordinate(text, 'latitude')).toThrow(expected);
  });
});
