import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { TabHeader } from '@/components/layout/Headers';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ListingGrid } from '@/components/market/ListingGrid';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useTranslation } from '@/lib/i18n';

export default function MarketRoute(): ReactNode {
  const { t } = useTranslation();
  const header = (
    <TabHeader title={t('tabs.market')}>
      <ChoiceChip
        role="button"
        chosen
        icon={Plus}
        label={t('market.newListing')}
        onPress={() => router.push('/listing/new')}
      />
    </TabHeader>
  );
  return (
    <ScreenFrame header={header}>
      <ListingGrid />
    </ScreenFrame>
  );
}
