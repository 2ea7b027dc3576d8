import { lazy, Suspense, type ReactNode } from 'react';
import type { PinchZoomProps } from './PinchZoom';

const Still = ({ children }: PinchZoomProps): ReactNode => children;

// Reanimated is a fifth of the app's script, and only zooming needs it. Offline, the photo shows without zoom.
const LoadedZoom = lazy(() =>
  import('./PinchZoom').then(
    ({ PinchZoom }) => ({ default: PinchZoom }),
    () => ({ default: Still }),
  ),
);

export function Zoomable(props: PinchZoomProps): ReactNode {
  return (
    <Suspense fallback={props.children}>
      <LoadedZoom {...props} />
    </Suspense>
  );
}
