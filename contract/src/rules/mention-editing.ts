import { inOrder, type Mention, type RichText } from './rich-text';

export interface Selection {
  start: number;
  end: number;
}

/** The old text's `start` to `end` gave way to `length` new units. */
interface Edit extends Selection {
  length: number;
}

/**
 * Works out what was typed. Comparing texts alone is ambiguous (typing `@` before `@Ola`), so the
 * selection before the edit decides where it can.
 */
function findEdit(before: string, after: string, selection: Selection): Edit {
  const shorter = Math.min(before.length, after.length);
  const sharedTail = (most: number): number => {
    let count = 0;
    while (count < most && before[before.length - 1 - count] === after[after.length - 1 - count]) count++;
    return count;
  };

  const tailToCaret = sharedTail(Math.min(shorter, Math.max(0, before.length - selection.end)));
  const editedAtCaret = tailToCaret === before.length - selection.end;
  const headLimit = editedAtCaret ? Math.min(shorter - tailToCaret, selection.start) : shorter;
  let head = 0;
  while (head < headLimit && before[head] === after[head]) head++;

  const retypedAtCaret = editedAtCaret && head === headLimit;
  if (editedAtCaret && !retypedAtCaret) return findEdit(before, after, { start: Infinity, end: Infinity });
  const tail = retypedAtCaret ? tailToCaret : sharedTail(shorter - head);
  return { start: head, end: before.length - tail, length: after.length - tail - head };
}

function moveMentions(mentions: readonly Mention[], edit: Edit): Mention[] {
  const shift = edit.length - (edit.end - edit.start);
  return mentions.flatMap((mention) => {
    if (mention.end <= edit.start) return mention;
    if (mention.start >= edit.end)
      return { ...mention, start: mention.start + shift, end: mention.end + shift };
    return [];
  });
}

export interface Edited extends RichText {
  caret: number;
}

/** Editing around a mention moves it. Editing inside it makes it plain text. */
export function applyTyping(before: RichText, text: string, selection: Selection): Edited {
  if (text === before.text) return { ...before, caret: selection.end };
  const edit = findEdit(before.text, text, selection);
  return { text, mentions: moveMentions(before.mentions, edit), caret: edit.start + edit.length };
}

export interface MentionQuery extends Selection {
  typed: string;
}

// The @ must not follow a word or a path, as it does in an e-mail address or a link. Chinese and Japanese put no
// space before it, and their keyboards may type it at full width.
const OPEN_MENTION =
  /(?:^|[^\p{L}\p{N}_/+@-]|[\u3040-\u30ff\u4e00-\u9fff])[@＠]((?:[^\s@＠][^\n@＠]{0,39})?)$/u;

/** The `@name` being typed just before the caret, if any. It may hold spaces. */
export function mentionQueryAt({ text, mentions }: RichText, caret: number): MentionQuery | null {
  const typed = OPEN_MENTION.exec(text.slice(Math.max(0, caret - 100), caret))?.[1];
  if (typed === undefined) return null;
  const start = caret - typed.length - 1;
  const touchesMention = mentions.some((mention) => mention.start < caret && mention.end > start);
  return touchesMention ? null : { start, end: caret, typed };
}

/** Replaces a range with the person's `@name` and a space, and puts the caret after both. */
export function insertMention(
  rich: RichText,
  range: Selection,
  person: { id: string; displayName: string },
): Edited {
  const label = `@${person.displayName}`;
  const end = rich.text[range.end] === ' ' ? range.end + 1 : range.end;
  const moved = moveMentions(rich.mentions, { start: range.start, end, length: label.length + 1 });
  return {
    text: `${rich.text.slice(0, range.start)}${label} ${rich.text.slice(end)}`,
    mentions: inOrder([...moved, { userId: person.id, start: range.start, end: range.start + label.length }]),
    caret: range.start + label.length + 1,
  };
}
