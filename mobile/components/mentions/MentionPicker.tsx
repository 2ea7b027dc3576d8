import type { Member } from '@estate/contract';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { PersonLine } from '@/components/shared/PersonLine';
import { AppText } from '@/components/ui/AppText';
import { ChipStrip, ChoiceChip } from '@/components/ui/ChoiceChip';
import { Tappable } from '@/components/ui/Tappable';
import { floatingShadow, space } from '@/constants/theme';
import { useIsDrawn } from '@/hooks/useIsDrawn';
import type { MentionEditor } from '@/hooks/useMentionEditor';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';

const ROW_HEIGHT = 52;
const ROWS_SHOWN = 2.75;

/** Most keystrokes leave most rows as they are. */
const Suggestion = memo(function Suggestion({ member, note }: { member: Member; note?: string }): ReactNode {
  return <PersonLine person={member} size={32} opensCard={false} oneLine details={[note ?? null]} />;
});

function Suggestions({ editor }: { editor: MentionEditor }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { suggestions, namesakes, activeIndex, pick } = editor;
  // The keystroke that opens the list waits neither for the rows that are out of view, nor for a scroll.
  const isDrawn = useIsDrawn();
  const rows = isDrawn ? suggestions : suggestions.slice(0, Math.ceil(ROWS_SHOWN));
  const list = useRef<ScrollView>(null);
  useEffect(() => {
    if (isDrawn) list.current?.scrollTo({ y: Math.max(0, activeIndex - 1) * ROW_HEIGHT, animated: false });
  }, [isDrawn, activeIndex]);

  return (
    <ScrollView
      ref={list}
      role="menu"
      aria-label={t('mentions.suggestions')}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {rows.map((member, at) => (
        // Keyed by place, so that a keystroke updates the rows and builds none.
        <Tappable
          key={at}
          role="menuitem"
          style={[styles.row, Platform.OS === 'web' && at === activeIndex && styles.active]}
          onPress={() => pick(member)}
        >
          <Suggestion member={member} note={namesakes.get(member.id)} />
        </Tappable>
      ))}
    </ScrollView>
  );
}

/** Goes just above the sticky bar, and so above the keyboard. */
export function MentionPicker({ editor }: { editor: MentionEditor }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { suggestions, groups, lacksMembers, pick } = editor;

  if (lacksMembers) {
    return (
      <AppText role="status" kind="meta" color="faint" style={[styles.frame, styles.notice]}>
        {t('mentions.notStored')}
      </AppText>
    );
  }
  if (suggestions.length + groups.length === 0) return null;
  return (
    <View style={styles.frame}>
      {groups.length > 0 && (
        <ChipStrip label={t('mentions.groups')}>
          {groups.map((group) => (
            <ChoiceChip
              key={group.id}
              role="button"
              label={t('mentions.group', { name: group.displayName, count: group.size })}
              onPress={() => pick(group)}
            />
          ))}
        </ChipStrip>
      )}
      {suggestions.length > 0 && <Suggestions editor={editor} />}
    </View>
  );
}

const sheets = themed((palette) => ({
  list: { flexGrow: 0, maxHeight: ROW_HEIGHT * ROWS_SHOWN },
  frame: {
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
    ...floatingShadow,
  },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: ROW_HEIGHT, paddingHorizontal: space.lg },
  notice: { paddingHorizontal: space.lg, paddingVertical: space.md },
  active: { backgroundColor: palette.sunken },
}));
