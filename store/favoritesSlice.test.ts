import {
  favoritesSlice,
  moveFavorite,
  selectFavoriteIds,
  selectIsFavorite,
  toggleFavorite,
} from './favoritesSlice';

const { reducer } = favoritesSlice;
const threeFavorites = ['bmi', 'tip', 'loan'].reduce(
  (favorites, toolId) => reducer(favorites, toggleFavorite(toolId)),
  favoritesSlice.getInitialState(),
);

it('lists favorites in the order they were added', () => {
  expect(selectFavoriteIds({ favorites: threeFavorites })).toEqual(['bmi', 'tip', 'loan']);
});

it.each([
  ['tip', true],
  ['vat', false],
])('reports whether %s is a favorite', (toolId, expected) => {
  expect(selectIsFavorite({ favorites: threeFavorites }, toolId)).toBe(expected);
});

it('removes a favorite and leaves no gap in the positions', () => {
  expect(reducer(threeFavorites, toggleFavorite('tip')).entries).toMatchObject([
    { toolId: 'bmi', position: 0 },
    { toolId: 'loan', position: 1 },
  ]);
});

it.each([
  ['bmi', 'loan', ['tip', 'loan', 'bmi']],
  ['loan', 'bmi', ['loan', 'bmi', 'tip']],
  ['bmi', 'tip', ['tip', 'bmi', 'loan']],
  ['tip', 'tip', ['bmi', 'tip', 'loan']],
])('moves %s to the position of %s', (toolId, targetToolId, expected) => {
  const favorites = reducer(threeFavorites, moveFavorite({ toolId, targetToolId }));

  expect(selectFavoriteIds({ favorites })).toEqual(expected);
});

it('updates the positions after a move', () => {
  const { entries } = reducer(
    threeFavorites,
    moveFavorite({ toolId: 'loan', targetToolId: 'bmi' }),
  );

  expect(entries.map(({ position }) => position)).toEqual([0, 1, 2]);
});

it.each([
  { toolId: 'vat', targetToolId: 'bmi' },
  { toolId: 'bmi', targetToolId: 'vat' },
])('ignores the move %j, which names a tool that is not a favorite', (move) => {
  expect(reducer(threeFavorites, moveFavorite(move))).toBe(threeFavorites);
});
