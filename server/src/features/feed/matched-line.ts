import { matchedLine, standInsOf, type PostMatch, type RichText, type TextRange } from '@estate/contract';

/** The line that a search result shows. A stand-in that its edge cuts through counts as whole. */
export function describeLine(rich: RichText, found: TextRange[]): Omit<PostMatch, 'commentId' | 'author'> {
  const { line, ranges } = matchedLine(rich.text, found);
  const offset = Math.min(...found.map(({ start }) => start)) - (ranges[0]?.start ?? 0);
  const [first, last] = [line.startsWith('…') ? 1 : 0, line.length - (line.endsWith('…') ? 1 : 0)];
  const onLine = (at: number): number => Math.min(last, Math.max(first, at - offset));
  const standIns = standInsOf(rich)
    ?.map(({ kind, start, end }) => ({ kind, start: onLine(start), end: onLine(end) }))
    .filter(({ start, end }) => start < end);
  return { line, ranges, standIns };
}
