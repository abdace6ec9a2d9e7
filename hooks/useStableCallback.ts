import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function with a constant identity that calls the `callback` of the latest render, so
 * that a memoized child does not render again. For event handlers only.
 */
export function useStableCallback<Argument>(callback: (argument: Argument) => void) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument: Argument) => callbackRef.current(argument), []);
}
