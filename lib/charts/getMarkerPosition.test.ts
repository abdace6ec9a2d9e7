import { getMarkerPosition } from './getMarkerPosition';

const BOUNDARIES = [12, 18.5, 25, 30, 40];

it.each([
  [1, 0],
  [18.4, 0],
  [18.5, 1],
  [22.9, 1],
  [24.9, 1],
  [25, 2],
  [40, 3],
  [900, 3],
])('puts the marker for %d in band %d', (value, expectedBandIndex) => {
  expect(Math.floor(getMarkerPosition(value, BOUNDARIES) * 4)).toBe(expectedBandIndex);
});
