import { serializeSlice } from './serializeSlice';

/** Returns the stored item of the favorites slice for `toolIds`, in that order. */
export function serializeFavorites(toolIds: string[]): string {
  const addedAt = '2027-01-08T09:30:00.000Z';
  return serializeSlice({
    entries: toolIds.map((toolId, position) => ({ toolId, position, addedAt })),
  });
}
