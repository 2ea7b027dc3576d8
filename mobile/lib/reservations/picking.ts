import type { Slot } from '@estate/contract';

/** Slots in a row. */
export type Run = Pick<Slot, 'start' | 'end'>;

export function isInRun(run: Run | null, { start, end }: Run): boolean {
  return run !== null && Date.parse(start) >= Date.parse(run.start) && Date.parse(end) <= Date.parse(run.end);
}

/** A run that was picked stops being so once it starts, is taken, or the space's slots change. */
export function isOnOffer(slots: readonly Slot[], run: Run): boolean {
  const inside = slots.filter((slot) => isInRun(run, slot));
  return (
    inside[0]?.start === run.start &&
    inside[inside.length - 1]?.end === run.end &&
    inside.every(({ status }) => status === 'free')
  );
}

/**
 * A tap outside the run stretches it that far, or starts again where something is in the way. A tap on
 * one of its ends lets go of that slot, and a tap in its middle ends it there.
 */
export function pickSlot(slots: readonly Slot[], run: Run | null, tapped: Run): Run | null {
  const alone = { start: tapped.start, end: tapped.end };
  if (!run || !isOnOffer(slots, run)) return alone;
  if (isInRun(run, tapped)) {
    if (tapped.start === run.start) return tapped.end === run.end ? null : { ...run, start: tapped.end };
    return { ...run, end: tapped.end === run.end ? tapped.start : tapped.end };
  }
  const isEarlier = Date.parse(tapped.start) < Date.parse(run.start);
  const stretched = isEarlier ? { ...run, start: tapped.start } : { ...run, end: tapped.end };
  return isOnOffer(slots, stretched) ? stretched : alone;
}
