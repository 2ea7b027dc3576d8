import type { ReactNode } from 'react';
import { lateGestures } from '@/components/shared/late-gestures';
import type { PinchZoomProps } from './PinchZoom';

export { View as ZoomRoot } from 'react-native';

/** Until its script has come, the photo shows without zoom. */
export function Zoomable(props: PinchZoomProps): ReactNode {
  const { data: gestures } = lateGestures.useModule();
  return gestures ? <gestures.PinchZoom {...props} /> : props.children;
}
