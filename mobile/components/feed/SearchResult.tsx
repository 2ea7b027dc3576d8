import { links, moveRanges, translateStandIns, type Post, type PostMatch } from '@estate/contract';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';
import { PersonLine } from '@/components/shared/PersonLine';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { space } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import { readWritten } from '@/lib/feed/format';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { themed, useStyles } from '@/lib/theme';
import { formatAge } from '@/lib/time/format';

function MatchedLine({ match }: { match: PostMatch }): ReactNode {
  const { t } = useTranslation();
  const { highlight } = useStyles(sheets);
  const line = translateStandIns(match.line, match.standIns, t);
  const ranges = moveRanges(match.ranges, match.standIns, t);
  return (
    <AppText>
      {ranges.map(({ start, end }, at) => (
        <Fragment key={start}>
          {line.slice(ranges[at - 1]?.end, start)}
          <Text testID="match" style={highlight}>
            {line.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {line.slice(ranges[ranges.length - 1]?.end)}
    </AppText>
  );
}

/** It opens the post at the line that matched. */
export function SearchResult({ post, match }: { post: Post; match: PostMatch }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  useClock();
  const { commentId, author } = match;
  return (
    <Card
      testID="post"
      onPress={() => router.push(commentId ? links.comment(post.id, commentId) : links.post(post.id))}
    >
      <Row>
        <PersonLine
          person={post.author}
          size={32}
          opensCard={false}
          details={[
            formatAge(post.createdAt),
            post.commentCount > 0 && t('feed.commentCount', { count: post.commentCount }),
          ]}
        />
      </Row>
      {commentId ? (
        <>
          <AppText color="second" numberOfLines={2}>
            {readWritten(post).text}
          </AppText>
          <Column style={styles.comment}>
            <AppText kind="label">{formatName(author)}</AppText>
            <MatchedLine match={match} />
          </Column>
        </>
      ) : (
        <MatchedLine match={match} />
      )}
    </Card>
  );
}

const sheets = themed((palette) => ({
  highlight: { fontWeight: '700', backgroundColor: palette.mentionTint },
  comment: { paddingStart: space.md, borderStartWidth: 2, borderStartColor: palette.divider },
}));
