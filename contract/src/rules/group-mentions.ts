import { inOrder, type Mention, type RichText } from './rich-text';

/** The estate's admins, as a group. Any other group is a building's id. */
export const BOARD = 'board';

export interface GroupMention {
  group: string;
  start: number;
  end: number;
}

/** A text as the API carries it. A client that knows only `mentions` shows the groups as plain text. */
export interface WrittenText extends RichText {
  groupMentions: GroupMention[];
}

/** No user's id has a colon. */
const PREFIX = 'group:';

/** Editors and stored text treat a group as one more person, with this id. */
export const mentionIdOf = (group: string): string => PREFIX + group;

export function groupOf(mentionId: string): string | null {
  return mentionId.startsWith(PREFIX) ? mentionId.slice(PREFIX.length) : null;
}

export function joinMentions({
  text = '',
  mentions = [],
  groupMentions = [],
}: Partial<WrittenText>): RichText {
  const groups = groupMentions.map(({ group, start, end }) => ({ userId: mentionIdOf(group), start, end }));
  return { text, mentions: groups.length > 0 ? inOrder([...mentions, ...groups]) : mentions };
}

export function separateMentions(rich: RichText): WrittenText {
  const mentions: Mention[] = [];
  const groupMentions: GroupMention[] = [];
  for (const mention of rich.mentions) {
    const group = groupOf(mention.userId);
    if (group === null) mentions.push(mention);
    else groupMentions.push({ group, start: mention.start, end: mention.end });
  }
  return { text: rich.text, mentions, groupMentions };
}
