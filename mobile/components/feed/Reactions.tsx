import { postApi, reactionKinds, type Post, type ReactionKind } from '@estate/contract';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { ActionButton } from '@/components/ui/ActionButton';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { corners, space } from '@/constants/theme';
import { usePages } from '@/hooks/useApi';
import { haptics } from '@/lib/device/haptics';
import { toggleReaction } from '@/lib/feed/reactions';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { themed, useStyles } from '@/lib/theme';

const EMOJI: Record<ReactionKind, string> = { like: '👍', love: '❤️', laugh: '😂', wow: '😮' };

interface ReactionButtonsProps {
  post: Post;
  /** Without it, only the reactions that the post has are shown, until React is tapped. */
  showsAll: boolean;
  onLongPress(): void;
}

export function ReactionButtons({ post, showsAll, onLongPress }: ReactionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const [choosing, setChoosing] = useState(false);
  const shown = reactionKinds.filter((kind) => showsAll || choosing || post.reactions[kind] > 0);
  const buttons = shown.map((kind) => {
    const [count, mine] = [post.reactions[kind], post.myReaction === kind];
    return (
      <Tappable
        key={kind}
        role="checkbox"
        aria-checked={mine}
        aria-label={t('feed.reactionCount', { name: t(`feed.reactions.${kind}`), count })}
        onLongPress={onLongPress}
        onPress={() => {
          haptics.choice();
          toggleReaction(post, kind);
          setChoosing(false);
        }}
      >
        <View style={[styles.pill, mine && styles.mine]}>
          <AppText kind="small">{EMOJI[kind]}</AppText>
          {count > 0 && (
            <AppText kind="chip" color={mine ? 'brand' : 'second'}>
              {count}
            </AppText>
          )}
        </View>
      </Tappable>
    );
  });
  return (
    <>
      {buttons}
      {shown.length < reactionKinds.length && (
        <IconButton icon={SmilePlus} size={18} label={t('feed.react')} onPress={() => setChoosing(true)} />
      )}
    </>
  );
}

export function ReactorsSheet({ postId, onClose }: { postId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { items, query } = usePages(postApi.reactions, { id: postId }, { transient: true, staleTime: 0 });
  return (
    <Sheet title={t('feed.whoReacted')} onClose={onClose}>
      <Loaded query={query}>
        {() => (
          <>
            {items.length === 0 && <ListRow label={t('feed.noReactions')} />}
            {items.map(({ person, kind }) => (
              <ListRow
                key={person.id}
                label={formatName(person)}
                detail={person.buildingName}
                leading={<Avatar person={person} size={32} />}
                trailing={<AppText kind="input">{EMOJI[kind]}</AppText>}
              />
            ))}
            {query.hasNextPage && (
              <ActionButton compact look="quiet" label={t('common.showMore')} onPress={query.fetchNextPage} />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

const sheets = themed((palette) => ({
  pill: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 5,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: palette.sunken,
    backgroundColor: palette.sunken,
  },
  mine: { borderColor: palette.brand, backgroundColor: palette.brandTint },
}));
