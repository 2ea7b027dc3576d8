import { links, type Listing } from '@estate/contract';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { ServerImage } from '@/components/ui/ServerImage';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import { themed, useStyles } from '@/lib/theme';
import { formatAge } from '@/lib/time/format';
import { ListingLead } from './ListingLead';

/** A margin in place of a gap, so that a tile alone in its row is no wider than the rest. */
export const TILE_MARGIN = space.md / 2;

export const ListingTile = memo(function ListingTile({ listing }: { listing: Listing }): ReactNode {
  useClock();
  const styles = useStyles(sheets);
  const [cover] = listing.photos;
  return (
    <Card flush testID="listing" style={styles.tile} onPress={() => router.push(links.listing(listing.id))}>
      <View style={styles.cover}>
        {cover && (
          <ServerImage url={cover.listUrl} thumbhash={cover.placeholder} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <Column gap="xs" padding="md" style={styles.words}>
        <ListingLead inTile listing={listing} />
        <AppText kind="small" numberOfLines={2}>
          {listing.title}
        </AppText>
        <AppText kind="meta" color="faint" numberOfLines={1} style={styles.age}>
          {formatAge(listing.createdAt)}
        </AppText>
      </Column>
    </Card>
  );
});

const sheets = themed((palette) => ({
  // Both tiles of a row are as tall as the taller one.
  tile: { flexGrow: 1, marginHorizontal: TILE_MARGIN },
  cover: { aspectRatio: 1, backgroundColor: palette.sunken },
  words: { flexGrow: 1 },
  age: { marginTop: 'auto' },
}));
