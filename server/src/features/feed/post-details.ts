import { DAY, limits, type postApi, type Problem, type Received } from '@estate/contract';
import { requireAdmin } from '../../platform/access/sessions';
import type { MemberContext } from '../../platform/context';
import { toFlag } from '../../platform/database/tables';
import { invalidField } from '../../platform/errors';
import { listIn } from './describe-post';
import type { PostRow } from './tables';

/** A post's category, and all that depends on it. */
export type Details = Pick<
  PostRow,
  'category' | 'important' | 'pinnedUntil' | 'buildingIds' | 'startsAt' | 'endsAt' | 'place'
>;

type SentDetails = Pick<Received<typeof postApi.edit>, Exclude<keyof Details, 'pinnedUntil'>>;

const NONE: Details = {
  category: 'general',
  important: 0,
  pinnedUntil: null,
  buildingIds: '',
  startsAt: null,
  endsAt: null,
  place: '',
};

function refuseIf(isWrong: unknown, field: keyof Details, problem: Problem): void {
  if (isWrong) throw invalidField(field, { problem });
}

function checkFit({ category, important, buildingIds, startsAt, endsAt, place }: Details): void {
  const [isAnnouncement, isEvent] = [category === 'announcement', category === 'event'];
  refuseIf(important && !isAnnouncement, 'important', 'important_needs_announcement');
  refuseIf(buildingIds && !isAnnouncement, 'buildingIds', 'needs_announcement');
  refuseIf(startsAt !== null && !isEvent, 'startsAt', 'needs_event');
  refuseIf(place && !isEvent, 'place', 'needs_event');
  refuseIf(endsAt !== null && !isEvent && !isAnnouncement, 'endsAt', 'needs_announcement');
  refuseIf(endsAt !== null && isEvent && startsAt === null, 'startsAt', 'required');
  refuseIf(endsAt !== null && startsAt !== null && endsAt <= startsAt, 'endsAt', 'window_order');
}

/** The days count from when it was marked, or from when its end was taken away. */
function pinnedUntilOf(details: Details, before: Details, now: number): number | null {
  if (!details.important) return null;
  const running = before.endsAt === null ? before.pinnedUntil : null;
  return details.endsAt ?? running ?? now + limits.importantDays * DAY;
}

/** What is left out stays as it was, unless the category changes, which drops what the new one cannot have. */
export function checkDetails(ctx: MemberContext, input: SentDetails, before = NONE): Details {
  const { estate, now } = ctx;
  const category = input.category ?? before.category;
  const keepsEnd = (category === 'announcement' || Boolean(input.startsAt)) && (before.endsAt ?? 0) > now;
  const kept = category === before.category ? before : { ...NONE, endsAt: keepsEnd ? before.endsAt : null };
  const timeOf = (field: 'startsAt' | 'endsAt'): number | null => {
    const typed = input[field];
    return typed === undefined ? kept[field] : typed === null ? null : estate.zone.parse(typed);
  };
  const details: Details = {
    category,
    important: input.important === undefined ? kept.important : toFlag(input.important),
    pinnedUntil: null,
    buildingIds: input.buildingIds?.toSorted().join(' ') ?? kept.buildingIds,
    startsAt: timeOf('startsAt'),
    endsAt: timeOf('endsAt'),
    place: input.place ?? kept.place,
  };

  if (category === 'announcement' || details.important) requireAdmin(ctx);
  checkFit(details);
  const isKnown = (id: string): boolean => estate.buildings.has(id) || kept.buildingIds.includes(id);
  refuseIf(!listIn(details.buildingIds).every(isKnown), 'buildingIds', 'building_gone');
  // A time that has passed may stay, so that an old post can be corrected.
  const last = details.endsAt === null ? 'startsAt' : 'endsAt';
  refuseIf(details[last] !== kept[last] && (details[last] ?? Infinity) <= now, last, 'window_past');
  return { ...details, pinnedUntil: pinnedUntilOf(details, kept, now) };
}
