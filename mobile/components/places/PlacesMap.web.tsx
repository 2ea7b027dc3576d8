import type { ReactNode } from 'react';
import { Loaded } from '@/components/shared/Loaded';
import { lateGestures } from '@/components/shared/late-gestures';
import type { PlacesMapProps } from './map-props';

// react-native-maps crashes a browser as it is imported.
export function PlacesMap(props: PlacesMapProps): ReactNode {
  return <Loaded query={lateGestures.useModule()}>{({ Plan }) => <Plan {...props} />}</Loaded>;
}

export const HAS_TILES = false;
