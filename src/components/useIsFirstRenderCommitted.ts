import { useDeferredValue } from 'react';

/** Returns false in the first render, and true from the deferred render that follows it. */
export function useIsFirstRenderCommitted(): boolean {
  return useDeferredValue(true, false);
}
