import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { createFilteredArraySchema, timestampSchema } from '@/lib/storage/schemas';

const favoriteSchema = v.object({
  toolId: v.string(),
  position: v.pipe(v.number(), v.integer()),
  addedAt: timestampSchema,
});

export const favoritesSchema = v.object({
  /** In ascending order of `position`. */
  entries: v.optional(createFilteredArraySchema(favoriteSchema), []),
});

type Favorite = v.InferOutput<typeof favoriteSchema>;
type FavoritesState = v.InferOutput<typeof favoritesSchema>;

function findFavoriteIndex(entries: Favorite[], toolId: string): number {
  return entries.findIndex((favorite) => favorite.toolId === toolId);
}

function updatePositions(entries: Favorite[]): void {
  entries.forEach((favorite, index) => {
    favorite.position = index;
  });
}

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: v.parse(favoritesSchema, {}),
  reducers: {
    toggleFavorite: {
      prepare: (toolId: string) => ({ payload: { toolId, addedAt: new Date().toISOString() } }),
      reducer({ entries }, { payload }: PayloadAction<Omit<Favorite, 'position'>>) {
        const index = findFavoriteIndex(entries, payload.toolId);
        if (index === -1) entries.push({ ...payload, position: entries.length });
        else entries.splice(index, 1);
        updatePositions(entries);
      },
    },
    /** Takes ids, not indexes: the list on screen omits favorites whose tool id is unknown. */
    moveFavorite(
      { entries },
      { payload }: PayloadAction<{ toolId: string; targetToolId: string }>,
    ) {
      const sourceIndex = findFavoriteIndex(entries, payload.toolId);
      const targetIndex = findFavoriteIndex(entries, payload.targetToolId);
      if (sourceIndex === -1 || targetIndex === -1) return;
      const [favorite] = entries.splice(sourceIndex, 1);
      entries.splice(targetIndex, 0, favorite);
      updatePositions(entries);
    },
  },
  selectors: {
    selectFavoriteIds: createSelector(
      [(favorites: FavoritesState) => favorites.entries],
      (entries) => entries.map(({ toolId }) => toolId),
    ),
    selectIsFavorite: ({ entries }, toolId: string) => findFavoriteIndex(entries, toolId) !== -1,
  },
});

export const { toggleFavorite, moveFavorite } = favoritesSlice.actions;
export const { selectFavoriteIds, selectIsFavorite } = favoritesSlice.selectors;
