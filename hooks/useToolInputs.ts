import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { showMessage } from '@/store/messageSlice';
import { removeToolValues, saveToolValues, selectToolValues } from '@/store/toolInputsSlice';

/** JSON values by input name. They come from storage, so a reader validates each one. */
export type SavedInputs = Record<string, unknown>;

/** The inputs of a tool that the user has changed. They persist across restarts. */
export function useToolInputs(toolId: string) {
  const dispatch = useAppDispatch();
  const savedInputs: SavedInputs = useAppSelector((state) => selectToolValues(state, toolId));

  /** Merges `values` into the saved inputs. */
  const saveInputs = useCallback(
    (values: SavedInputs) => void dispatch(saveToolValues({ toolId, values })),
    [dispatch, toolId],
  );

  /** Returns the named inputs to their initial values, and offers Undo. */
  function resetInputs(names: string[]) {
    const removedEntries = Object.entries(savedInputs).filter(([name]) => names.includes(name));
    if (removedEntries.length === 0) return;
    const undoAction = saveToolValues({ toolId, values: Object.fromEntries(removedEntries) });
    dispatch(removeToolValues({ toolId, names }));
    dispatch(showMessage({ text: 'Inputs reset', undoAction }));
  }

  return { savedInputs, saveInputs, resetInputs };
}
