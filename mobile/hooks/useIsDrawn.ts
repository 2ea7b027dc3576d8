import { useDeferredValue } from 'react';

/** False until the component has been drawn once. What need not be in its first frame can wait for this. */
export const useIsDrawn = (): boolean => useDeferredValue(true, false);
