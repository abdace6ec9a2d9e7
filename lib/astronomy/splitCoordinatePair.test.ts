import { splitCoordinatePair } from './splitCoordinatePair';

it.each([
  ['51.5074, -0.1278', '51.5074', '-0.1278'],
  ['(−33.8688,151.2093)', '-33.8688', '151.2093'],
  ['48,8566; 2,3522', '48,8566', '2,3522'],
  ['51.5074° N, 0.1278° W', '51.5074° N', '0.1278° W'],
  [`51°30'27"N 0°7'40"W`, `51°30'27"N`, `0°7'40"W`],
])('splits %s', (text, latitude, longitude) => {
  expect(splitCoordinatePair(text)).toEqual({ latitude, longitude });
});

it.each(['51.5074', '48,2', '51 30.5', '51°30′27″N', '0.1278 W'])(
  'returns null for the single coordinate %s',
  (text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  },
);
