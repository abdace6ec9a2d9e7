/** Returns the storage item of a slice whose state is `state`. */
export function serializeSlice(state: object, version = 1): string {
  return JSON.stringify({ ...state, _persist: { version, rehydrated: true } });
}
