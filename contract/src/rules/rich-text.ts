import { findLinks } from './find-links';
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

// A tag cannot open with a mark, or the keycap emoji #️⃣ would be one. Persian and Sinhala have joiners in words.
const TAG = /#[\p{L}\p{N}_](?:[\u200c\u200d]?[\p{L}\p{M}\p{N}_])*/gu;

/** A segment, and where it starts in its text. */
export interface Token {
  start: number;
  segment: Segment;
}

function tagsIn(text: string): Token[] {
  return Array.from(text.matchAll(TAG)).flatMap(({ 0: written, index: start }): Token | [] => {
    const word = written.slice(1).normalize('NFC');
    const length = countCharacters(word);
    if (length < 2 || length > 30) return [];
    return { start, segment: { kind: 'tag', text: written, tag: word.toLowerCase() } };
  });
}

function linksIn(text: string): Token[] {
  return findLinks(text).map(({ start, end, url }) => ({
    start,
    segment: { kind: 'link', text: text.slice(start, end), url },
  }));
}

/** Of two tokens that overlap, the first wins, so a link's `#top` is no tag. */
export function splitAtTokens(text: string, tokens: Token[]): Segment[] {
  const segments: Segment[] = [];
  let reached = 0;
  for (const { start, segment } of tokens.slice().sort((a, b) => a.start - b.start)) {
    if (start < reached) continue;
    if (start > reached) segments.push({ kind: 'plain', text: text.slice(reached, start) });
    segments.push(segment);
    reached = start + segment.text.length;
  }
  if (reached < text.length) segments.push({ kind: 'plain', text: text.slice(reached) });
  return segments;
}

/** For text outside the feed, where a tag would lead nowhere. */
export function splitAtLinks(text: string): Segment[] {
  return splitAtTokens(text, linksIn(text));
}

/** Mentions, links, hashtags and the plain text between them. Joined, they give the text back. */
export function segmentsOf(rich: RichText): Segment[] {
  return splitAtMentions(rich).flatMap((part) =>
    part.kind === 'plain' ? splitAtTokens(part.text, [...linksIn(part.text), ...tagsIn(part.text)]) : part,
  );
}

export function hashtagsOf(rich: RichText): string[] {
  if (!rich.text.includes('#')) return [];
  const tags = segmentsOf(rich).flatMap((segment) => (segment.kind === 'tag' ? segment.tag : []));
  return Array.from(new Set(tags));
}

/** The form in which a tag is searched for. */
export function tagKey(typed: string): string {
  return fold(typed).replace(/[#\s]|\u200c|\u200d/g, '');
}
