import { FORMER_RESIDENT, segmentsOf, type RichText, type Segment } from '@estate/contract';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text } from 'react-native';
import { openNeighbour } from '@/components/shared/PersonLine';
import { Column } from '@/components/ui/Flex';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { resetFeedFilter } from '@/lib/stores/feed-filter.store';
import { themed, useStyles } from '@/lib/theme';
import { showFailure } from '@/lib/utils/toast';

function follow(segment: Segment): void {
  if (segment.kind === 'mention') openNeighbour(segment.userId);
  if (segment.kind === 'link' && Platform.OS === 'web') window.open(segment.url, '_blank', 'noopener');
  else if (segment.kind === 'link') openURL(segment.url).catch(showFailure);
  if (segment.kind === 'tag') {
    resetFeedFilter(`#${segment.tag}`);
    router.dismissTo('/');
  }
}

const FOLDED_LINES = 6;
const isLong = (text: string): boolean => text.length > 450 || text.split('\n').length > FOLDED_LINES + 2;

/** Text whose mentions, tags and links can be tapped. */
export function LinkedText({ rich, folds }: { rich: RichText; folds?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const [unfolded, setUnfolded] = useState(false);
  const folded = folds && !unfolded && isLong(rich.text);
  return (
    <Column>
      <AppText numberOfLines={folded ? FOLDED_LINES : undefined}>
        {segmentsOf(rich).map((segment, at) =>
          segment.kind === 'plain' || segment.text === `@${FORMER_RESIDENT}` ? (
            segment.text
          ) : (
            <Text
              key={at}
              role="link"
              style={segment.kind === 'link' ? styles.link : styles.token}
              onPress={() => follow(segment)}
            >
              {segment.text}
            </Text>
          ),
        )}
      </AppText>
      {folded && (
        <Tappable style={styles.more} onPress={() => setUnfolded(true)}>
          <AppText kind="label" color="brand">
            {t('common.showMore')}
          </AppText>
        </Tappable>
      )}
    </Column>
  );
}

const sheets = themed((palette) => ({
  token: { color: palette.brand, fontWeight: '600' },
  link: { color: palette.brand, textDecorationLine: 'underline' },
  more: { alignSelf: 'flex-start' },
}));
