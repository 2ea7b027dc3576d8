import { countCharacters, fold } from './text';

/** `start` and `end` count UTF-16 units, and the range includes the `@`. */
export interface Mention {
  userId: string;
  start: number;
  end: number;
}

export interface RichText {
  text: string;
  mentions: Mention[];
}

export type Segment =
  | { kind: 'plain'; text: string }
  | { kind: 'mention'; text: string; userId: string }
  | { kind: 'link'; text: string; url: string }
  | { kind: 'tag'; text: string; tag: string };

export function inOrder(mentions: readonly Mention[]): Mention[] {
  return mentions.slice().sort((a, b) => a.start - b.start);
}

export function hasSoundRanges({ text, mentions }: RichText): boolean {
  let reached = 0;
  return inOrder(mentions).every(({ start, end }) => {
    const splitsCharacter = /[\udc00-\udfff]/.test(text.charAt(end));
    const sound = start >= reached && end > start + 1 && end <= text.length && text[start] === '@';
    reached = end;
    return sound && !splitsCharacter;
  });
}

/** Cuts the text at its mentions only. */
export function splitAtMentions({ text, mentions }: RichText): Segment[] {
  const segments: Segment[] = [];
  let reached = 0;
  for (const { userId, start, end } of inOrder(mentions)) {
    if (start > reached) segments.push({ kind: 'plain', text: text.slice(reached, start) });
    segments.push({ kind: 'mention', text: text.slice(start, end), userId });
    reached = end;
  }
  if (reached < text.length) segments.push({ kind: 'plain', text: text.slice(reached) });
  return segments;
}

// A tag cannot open with a mark, or the keycap emoji #️⃣ would be one.
const LINK_OR_TAG = /\b(?:https?:\/\/|www\.)[^\s<>"]+|#[\p{L}\p{N}_][\p{L}\p{M}\p{N}_]*/giu;

/** Drops the punctuation of the sentence around a link, but not a bracket that the link opened. */
function trimLink(candidate: string): string {
  const trailing = candidate.includes('(') ? ".,;:!?'’”]" : ".,;:!?'’”])";
  let end = candidate.length;
  while (trailing.includes(candidate.charAt(end - 1))) end--;
  return candidate.slice(0, end);
}

function readToken(candidate: string): Segment | null {
  if (!candidate.startsWith('#')) {
    const text = trimLink(candidate);
    return { kind: 'link', text, url: /^www/i.test(text) ? `https://${text}` : text };
  }
  const word = candidate.slice(1).normalize('NFC');
  const length = countCharacters(word);
  return length >= 2 && length <= 30 ? { kind: 'tag', text: candidate, tag: word.toLowerCase() } : null;
}

function splitAtTokens(text: string): Segment[] {
  const segments: Segment[] = [];
  let reached = 0;
  for (const match of text.matchAll(LINK_OR_TAG)) {
    const token = readToken(match[0]);
    if (!token) continue;
    if (match.index > reached) segments.push({ kind: 'plain', text: text.slice(reached, match.index) });
    segments.push(token);
    reached = match.index + token.text.length;
  }
  if (reached < text.length) segments.push({ kind: 'plain', text: text.slice(reached) });
  return segments;
}

/** Mentions, links, hashtags and the plain text between them. Joined, they give the text back. */
export function segmentsOf(rich: RichText): Segment[] {
  return splitAtMentions(rich).flatMap((part) => (part.kind === 'plain' ? splitAtTokens(part.text) : part));
}

export function hashtagsOf(rich: RichText): string[] {
  const tags = segmentsOf(rich).flatMap((segment) => (segment.kind === 'tag' ? segment.tag : []));
  return Array.from(new Set(tags));
}

/** The form in which a tag is searched for. */
export function tagKey(typed: string): string {
  return fold(typed).replace(/[#\s]/g, '');
}
