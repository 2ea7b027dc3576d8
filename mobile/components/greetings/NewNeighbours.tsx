import { greetingApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/theme';
import { usePages } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';
import { NewcomerCard } from './NewcomerCard';

/** Room for the title's longest word, at the usual text size. */
const TITLE_WIDTH = 64;

/** Hides when there is no one to greet. */
export function NewNeighbours(): ReactNode {
  const { t } = useTranslation();
  const { items, query } = usePages(greetingApi.newcomers, {});
  const { fontScale } = useWindowDimensions();
  if (items.length === 0) return null;
  return (
    <FlatList
      horizontal
      testID="newcomers"
      data={items}
      ListHeaderComponent={
        <AppText kind="tag" color="faint">
          {t('greetings.title')}
        </AppText>
      }
      ListHeaderComponentStyle={[styles.title, { maxWidth: TITLE_WIDTH * fontScale }]}
      renderItem={({ item }) => <NewcomerCard newcomer={item} />}
      onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      initialNumToRender={3}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  // The cards scroll through the feed's gutters.
  list: { marginHorizontal: -space.lg },
  title: { justifyContent: 'center', marginEnd: space.sm },
  cards: { paddingStart: space.lg, paddingEnd: space.sm },
});
