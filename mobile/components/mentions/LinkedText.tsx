import {
  groupOf,
  type WrittenText,
  segmentsOf,
  splitAtLinks,
  type RichText,
  type Segment,
} from '@estate/contract';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { openNeighbour } from '@/components/shared/PersonLine';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { directionByLine } from '@/components/ui/line-direction';
import { Tappable } from '@/components/ui/Tappable';
import { usePhoneFinder } from '@/hooks/usePhoneFinder';
import { readWritten } from '@/lib/feed/format';
import { useTranslation } from '@/lib/i18n';
import { showTag } from '@/lib/stores/feed-filter.store';
import { themed, useStyles } from '@/lib/theme';
import { showFailure } from '@/lib/utils/toast';

function follow(segment: Segment): void {
  if (segment.kind === 'mention') {
    const group = groupOf(segment.userId);
    if (group === null) openNeighbour(segment.userId);
    else router.push({ pathname: '/neighbour', params: { group } });
  }
  if (segment.kind === 'link' && Platform.OS !== 'web') openURL(segment.url).catch(showFailure);
  if (segment.kind === 'tag') {
    showTag(segment.tag);
    router.dismissTo('/');
  }
}

/** A browser follows a real link by itself, and can copy it. A call or a mail needs no new tab. */
function anchorProps(segment: Segment): TextProps {
  if (segment.kind !== 'link' || Platform.OS !== 'web') return {};
  const hrefAttrs = /^http/i.test(segment.url) ? { target: '_blank', rel: 'noopener noreferrer' } : undefined;
  // In a right-to-left line, the groups of a phone number would otherwise swap places.
  return { href: segment.url, hrefAttrs, dir: 'ltr' } as TextProps;
}

const FOLDED_LINES = 6;
const isLong = (text: string): boolean => text.length > 450 || text.split('\n').length > FOLDED_LINES + 2;

const RUN_OF_DIGITS = /(\p{Nd}[\s().-]{0,2}){7}/u;

function useSegments(text: string, mentions: RichText['mentions'] | undefined): Segment[] {
  const findPhones = usePhoneFinder(RUN_OF_DIGITS.test(text));
  return useMemo(() => {
    const segments = mentions ? segmentsOf({ text, mentions }) : splitAtLinks(text);
    return segments.flatMap((each) => (each.kind === 'plain' && findPhones ? findPhones(each.text) : each));
  }, [text, mentions, findPhones]);
}

interface LinkedTextProps {
  /** A post or a comment. Any other text comes as a string, in which a `#tag` stays plain. */
  rich: WrittenText | string;
  folds?: boolean;
  selectable?: boolean;
  /** For text on the brand's fill. */
  onBrand?: boolean;
}

/** Text whose mentions, tags, links, e-mail addresses and phone numbers can be tapped. */
export function LinkedText({ rich, folds, selectable, onBrand }: LinkedTextProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const [unfolded, setUnfolded] = useState(false);
  const { text, mentions } = useMemo(
    () => (typeof rich === 'string' ? { text: rich, mentions: undefined } : readWritten(rich)),
    [rich],
  );
  const segments = useSegments(text, mentions);
  const folded = folds && !unfolded && isLong(text);
  return (
    <Column>
      <AppText
        color={onBrand ? 'onBrand' : 'main'}
        selectable={selectable}
        numberOfLines={folded ? FOLDED_LINES : undefined}
        style={directionByLine}
      >
        {segments.map((segment, at) =>
          segment.kind === 'plain' || segment.text === `@${t('common.formerResident')}` ? (
            segment.text
          ) : (
            <Text
              key={at}
              role="link"
              style={[segment.kind === 'link' ? styles.link : styles.token, !onBrand && styles.tinted]}
              onPress={() => follow(segment)}
              {...anchorProps(segment)}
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
  tinted: { color: palette.brand },
  token: { fontWeight: '600' },

  link: { textDecorationLine: 'underline' },
  more: { alignSelf: 'flex-start' },
}));
