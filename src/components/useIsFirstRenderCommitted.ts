import { useDeferredValue } from 'react';

/** False in the first render. What waits for true mounts in a background render. */
export function useIsFirstRenderCommitted(): boolean {
  return useDeferredValue(true, false);
}
