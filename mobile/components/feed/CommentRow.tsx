import { commentApi, type PostComment } from '@estate/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkedText } from '@/components/mentions/LinkedText';
import { PersonLine } from '@/components/shared/PersonLine';
import { reportAction } from '@/components/shared/report-action';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { AppText } from '@/components/ui/AppText';
import { corners, space } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { useCommentWrite } from '@/hooks/usePosts';
import { formatWrittenAt } from '@/lib/feed/format';
import { themed, useStyles } from '@/lib/theme';
import { confirm } from '@/lib/utils/confirm';

interface CommentRowProps {
  comment: PostComment;
  highlighted: boolean;
  /** Left out while an edit has the field. */
  onReply?(): void;
  onEdit?(): void;
}

export function CommentRow({ comment, highlighted, onReply, onEdit }: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  useClock();
  const styles = useStyles(sheets);
  const { user, isAdmin } = useResident();
  const remove = useCommentWrite(commentApi.remove);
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
      <View style={styles.byline}>
        <PersonLine person={author} size={32} details={formatWrittenAt(comment)} />
        <IconButton
          icon={Reply}
          size={18}
          label={t('comments.replyTo', { name: author.displayName })}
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
      <LinkedText rich={comment} folds />
    </View>
  );
}

const sheets = themed((palette) => ({
  comment: {
    paddingHorizontal: space.md,
    gap: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderRadius: corners.lg,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  reply: { marginLeft: space.xl, marginTop: -space.xs },
  highlighted: { borderColor: palette.brand },
  byline: { flexDirection: 'row', marginRight: -space.md },
  placeholder: { padding: space.md, fontStyle: 'italic' },
}));
