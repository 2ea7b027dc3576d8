import { listingStatuses, type ListingStatus } from '@estate/contract';
import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { ChipGroup, ChoiceChip } from '@/components/ui/ChoiceChip';
import { space } from '@/constants/theme';
import { useListings } from '@/hooks/useListings';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';
import { ListingTile, TILE_MARGIN } from './ListingTile';

export function ListingGrid(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const [status, setStatus] = useState<ListingStatus>('active');
  return (
    <>
      <View style={styles.filter}>
        <ChipGroup label={t('market.filter')}>
          {listingStatuses.map((each) => (
            <ChoiceChip
              key={each}
              label={t(`market.statuses.${each}`)}
              chosen={each === status}
              onPress={() => setStatus(each)}
            />
          ))}
        </ChipGroup>
      </View>
      <PagedList
        // Another status starts at the top.
        key={status}
        paged={useListings(status)}
        numColumns={2}
        columnWrapperStyle={styles.row}
        initialNumToRender={4}
        renderItem={(listing) => <ListingTile listing={listing} />}
        empty={
          <EmptyView
            icon={ShoppingBag}
            title={t(`market.empty.${status}`)}
            body={t('market.emptyBody')}
            action={{ label: t('market.sell'), onPress: () => router.push('/listing/new') }}
          />
        }
      />
    </>
  );
}

const sheets = themed((palette) => ({
  filter: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  row: { marginHorizontal: -TILE_MARGIN },
}));
