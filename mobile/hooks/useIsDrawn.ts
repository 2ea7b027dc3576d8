import { useEffect, useState } from 'react';
import { afterPaint } from '@/lib/utils/after-paint';

/** False until the component has been drawn once. What need not be in its first frame can wait for this. */
export function useIsDrawn(): boolean {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => afterPaint(() => setDrawn(true)), []);
  return isDrawn;
}
