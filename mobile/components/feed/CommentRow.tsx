import { commentApi, type PostComment } from '@estate/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkedText } from '@/components/mentions/LinkedText';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import { BoardBadge } from '@/components/shared/BoardBadge';
import { openNeighbour } from '@/components/shared/PersonLine';
import { reportAction } from '@/components/shared/report-action';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { corners, space } from '@/constants/theme';
import { useWrite } from '@/hooks/useApi';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { formatWrittenAt } from '@/lib/feed/format';
import { useTranslation } from '@/lib/i18n';
import { formatName, formatFacts } from '@/lib/i18n/format';
import { themed, useStyles } from '@/lib/theme';
import { confirm } from '@/lib/utils/confirm';

interface CommentRowProps {
  comment: PostComment;
  highlighted: boolean;
  /** Left out while an edit has the field, and when comments are closed. */
  onReply?(): void;
  onEdit?(): void;
}

export function CommentRow({ comment, highlighted, onReply, onEdit }: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  useClock();
  const styles = useStyles(sheets);
  const { user, isAdmin } = useResident();
  const remove = useWrite(commentApi.remove);
  const { id, author } = comment;

  if (!author) {
    return (
      <AppText kind="small" color="faint" style={styles.placeholder}>
        {t(comment.deleted ? 'comments.deleted' : 'comments.hidden')}
      </AppText>
    );
  }

  async function deleteComment(): Promise<void> {
    if (await confirm({ title: t('comments.deleteTitle'), action: t('common.delete'), destructive: true }))
      await remove.run({ id });
  }

  const mayChange = isAdmin || author.id === user.id;
  return (
    <View
      testID="comment"
      style={[styles.comment, comment.parentId !== null && styles.reply, highlighted && styles.highlighted]}
    >
      <Tappable
        role="link"
        aria-label={formatName(author)}
        disabled={!author.active}
        style={styles.author}
        onPress={() => openNeighbour(author.id)}
      >
        <Avatar person={author} size={comment.parentId ? 26 : 32} />
      </Tappable>
      <Column grow style={styles.words}>
        <View style={styles.byline}>
          <Row gap="xs" wrap grow style={styles.facts}>
            <AppText kind="label" style={styles.name}>
              {formatName(author)}
            </AppText>
            <BoardBadge person={author} />
            <AppText kind="meta" color="faint" style={styles.name}>
              {formatFacts([author.buildingName, ...formatWrittenAt(comment)])}
            </AppText>
          </Row>
          <IconButton
            icon={Reply}
            size={18}
            label={t('comments.replyTo', { name: formatName(author) })}
            disabled={!onReply}
            onPress={() => onReply?.()}
          />
          <MenuButton
            title={t('comments.one')}
            label={t('comments.actions')}
            actions={[
              mayChange && onEdit !== undefined && { label: t('common.edit'), icon: Pencil, onPress: onEdit },
              author.id !== user.id && reportAction('comment', id),
              mayChange && {
                label: t('common.delete'),
                icon: Trash,
                destructive: true,
                onPress: deleteComment,
              },
            ]}
          />
        </View>
        {comment.text ? <LinkedText rich={comment} folds /> : null}
        {comment.photo && (
          <View style={styles.photo}>
            <PhotoCarousel photos={[comment.photo]} />
          </View>
        )}
      </Column>
    </View>
  );
}

const sheets = themed((palette) => ({
  comment: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingStart: space.md,
    paddingTop: 2,
    paddingBottom: space.sm,
  },
  reply: { paddingStart: space.md + space.xxl },
  highlighted: { backgroundColor: palette.brandTint },
  author: { alignItems: 'center' },
  words: { paddingStart: space.xs, paddingEnd: space.lg },
  // The buttons keep their whole targets, which reach a little over the first line of the text.
  byline: {
    flexDirection: 'row',
    marginEnd: -space.md,
    marginBottom: -space.md,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  facts: {
    rowGap: 0,
    alignContent: 'center',
    paddingBottom: space.md,
    paddingTop: space.xs,
    pointerEvents: 'none',
  },
  name: { flexShrink: 1 },
  photo: { maxWidth: 260, marginTop: space.xs, borderRadius: corners.md, overflow: 'hidden' },
  placeholder: { paddingHorizontal: space.lg, paddingVertical: space.md, fontStyle: 'italic' },
}));
