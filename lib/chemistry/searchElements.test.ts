import { searchElements } from './searchElements';

describe('searchElements', () => {
  it.each([
    ['fe', 'Iron'],
    [' IRON ', 'Iron'],
    ['26', 'Iron'],
    ['s', 'Sulfur'],
    ['tin', 'Tin'],
    ['oxy', 'Oxygen'],
    ['aluminium', 'Aluminum'],
    ['sulph', 'Sulfur'],
    ['caesium', 'Cesium'],
  ])('ranks the best match of "%s" first: %s', (query, expected) => {
    expect(searchElements(query)[0].name).toBe(expected);
  });

  it.each(['', '0', '119', 'kryptonite'])('finds nothing for "%s"', (query) => {
    expect(searchElements(query)).toEqual([]);
  });
});
