import type { SpaceKind } from '@estate/contract';
import Blocks from 'lucide-react-native/icons/blocks';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { IconDisc } from '@/components/ui/Avatar';

const ICONS = { meeting_room: Presentation, gym: Dumbbell, playground: Blocks, other: DoorOpen };

export function SpaceDisc({ kind }: { kind: SpaceKind }): ReactNode {
  return <IconDisc icon={ICONS[kind]} />;
}
