import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { FirstSteps } from '@/components/admin/FirstSteps';
import { FeedList } from '@/components/feed/FeedList';
import { ImportantStrip } from '@/components/feed/ImportantStrip';
import { NewNeighbours } from '@/components/greetings/NewNeighbours';
import { TabHeader } from '@/components/layout/Headers';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { BellButton } from '@/components/notifications/BellButton';
import { ParkingStrip } from '@/components/parking/ParkingStrip';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';

export default function FeedRoute(): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const header = (
    <TabHeader title={estate.name}>
      <ChoiceChip
        role="button"
        chosen
        icon={SquarePen}
        label={t('feed.newPost')}
        onPress={() => router.push('/post/new')}
      />
      <BellButton />
    </TabHeader>
  );
  const highlights = (
    <>
      <FirstSteps />
      <ImportantStrip />
      <ParkingStrip />
      <NewNeighbours />
    </>
  );
  return (
    <ScreenFrame header={header}>
      <FeedList highlights={highlights} />
    </ScreenFrame>
  );
}
