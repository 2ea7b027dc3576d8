import {
  applyTyping,
  indexNames,
  insertMention,
  limits,
  mentionQueryAt,
  searchNames,
  type Edited,
  type Member,
  type RichText,
  type Selection,
} from '@estate/contract';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { Platform, type TextInput, type TextInputKeyPressEvent, type TextInputProps } from 'react-native';
import { haptics } from '@/lib/device/haptics';
import { groupsFor, type MentionGroup } from '@/lib/feed/mention-groups';
import { useTranslation } from '@/lib/i18n';
import { showProblem } from '@/lib/utils/toast';
import { useResident } from './useMe';
import { useMemberSearch } from './useMembers';

const MOST_SUGGESTIONS = 8;

export interface MentionEditor {
  value: RichText;
  input: RefObject<TextInput | null>;
  inputProps: TextInputProps;
  suggestions: Member[];
  groups: MentionGroup[];
  namesakes: Map<string, string>;
  /** An `@` has been typed, but the members could not be fetched and none are stored. */
  lacksMembers: boolean;
  /** The suggestion that Enter picks. */
  activeIndex: number;
  pick(mentioned: Member | MentionGroup): void;
  /** Types an `@` at the caret, which opens the picker. */
  startMention(): void;
}

/** Ties a plain text input to the rules of mention editing. */
export function useMentionEditor(
  value: RichText,
  onChange: (value: RichText) => void,
  threadIds?: readonly string[],
): MentionEditor {
  const { t } = useTranslation();
  const { query: members, find, namesakes } = useMemberSearch(threadIds);
  const { membership, isAdmin } = useResident();
  const groupIndex = useMemo(
    () => indexNames(groupsFor(members.data?.items ?? [], membership.buildingId, isAdmin)),
    [members.data, membership.buildingId, isAdmin],
  );
  const input = useRef<TextInput>(null);
  // Keystrokes can outrun rendering, and the text event comes before the selection event.
  const latest = useRef({ value, selection: { start: value.text.length, end: value.text.length } });
  useEffect(() => void (latest.current.value = value), [value]);

  const [caret, setCaret] = useState<number | null>(null);
  const [placedCaret, setPlacedCaret] = useState<Selection>();
  const [highlighted, setHighlighted] = useState(0);

  const query = caret === null ? null : mentionQueryAt(value, caret);
  const suggestions = query ? find(query.typed, MOST_SUGGESTIONS) : [];
  const groups = query ? searchNames(groupIndex, query.typed, MOST_SUGGESTIONS) : [];
  const lacksMembers = query !== null && !members.data && members.isError;
  const activeIndex = Math.min(highlighted, suggestions.length - 1);

  function commit({ caret: at, ...next }: Edited): void {
    latest.current = { value: next, selection: { start: at, end: at } };
    setCaret(at);
    setHighlighted(0);
    onChange(next);
  }

  function place(edited: Edited): void {
    commit(edited);
    setPlacedCaret({ start: edited.caret, end: edited.caret });
    input.current?.focus();
  }

  function startMention(): void {
    if (query) return input.current?.focus();
    const { value: before, selection } = latest.current;
    const at = Math.min(selection.end, before.text.length);
    const head = before.text.slice(0, at);
    place(
      applyTyping(before, head + (/\S$/.test(head) ? ' @' : '@') + before.text.slice(at), {
        start: at,
        end: at,
      }),
    );
  }

  function pick(mentioned: Member | MentionGroup): void {
    if (!query) return;
    if (value.mentions.length >= limits.mentions)
      return showProblem(t('mentions.tooMany', { count: limits.mentions }));
    haptics.choice();
    place(insertMention(value, query, mentioned));
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const active = suggestions[activeIndex];
    if (!active || (event.nativeEvent as { isComposing?: boolean }).isComposing) return;
    const move = (by: number): void =>
      setHighlighted((activeIndex + by + suggestions.length) % suggestions.length);
    const action = {
      ArrowDown: () => move(1),
      ArrowUp: () => move(-1),
      Enter: () => pick(active),
      Tab: () => pick(active),
      Escape: () => setCaret(null),
    }[event.nativeEvent.key];
    if (action) event.preventDefault();
    action?.();
  }

  const inputProps: TextInputProps = {
    value: value.text,
    // Set only just after a pick. Held for longer, it would fight the keyboard.
    selection: placedCaret,
    onChangeText(text) {
      setPlacedCaret(undefined);
      commit(applyTyping(latest.current.value, text, latest.current.selection));
    },
    onSelectionChange({ nativeEvent: { selection } }) {
      const moved =
        selection.start !== latest.current.selection.start || selection.end !== latest.current.selection.end;
      latest.current.selection = selection;
      setPlacedCaret(undefined);
      if (moved) setCaret(selection.start === selection.end ? selection.end : null);
    },
    // A phone's keyboard cannot be kept from typing its Enter.
    onKeyPress: Platform.OS === 'web' ? onKeyPress : undefined,
  };

  return {
    value,
    input,
    inputProps,
    suggestions,
    groups,
    namesakes,
    lacksMembers,
    activeIndex,
    pick,
    startMention,
  };
}
