import { DAY, limits, MINUTE, windowProblem, type Interval } from '@estate/contract';
import type { EstateContext } from '../../platform/context';
import { invalidField } from '../../platform/errors';
import type { WeeklyColumns } from './tables';
import { expandWeekly, fromWeeklyColumns } from './weekly';

export const SHORTEST_LOAN = limits.shortestStretchMinutes * MINUTE;

/** Parking counts in whole seconds, as its times are sent, so a time that was read can be sent back. */
export function present({ now }: EstateContext): number {
  return now - (now % 1000);
}

/** What is left of an interval. */
export function fromNow(ctx: EstateContext, { from, to }: Interval): Interval {
  return { from: Math.max(from, present(ctx)), to };
}

export function allThatIsLeft(ctx: EstateContext): Interval {
  return { from: present(ctx), to: ctx.now + 2 * limits.parkingDaysAhead * DAY };
}

export function checkWindow(ctx: EstateContext, window: Interval): Interval {
  const { zone } = ctx.estate;
  const clocksGoBackBy = Math.max(0, zone.offsetAt(window.from) - zone.offsetAt(window.to)) * MINUTE;
  const problem = windowProblem(window, ctx.now, clocksGoBackBy);
  if (problem) throw invalidField(problem.field, problem);
  return window;
}

/** Reads and checks a window. An end that is left out comes from `fallback`. */
export function readWindow(
  ctx: EstateContext,
  input: { from?: string; to?: string },
  fallback?: Interval,
): Interval {
  const edge = (name: 'from' | 'to'): number => {
    const time = input[name] === undefined ? fallback?.[name] : ctx.estate.zone.parse(input[name]);
    if (time === undefined) throw invalidField(name, { problem: 'required' });
    return time;
  };
  return checkWindow(ctx, { from: edge('from'), to: edge('to') });
}

/** What is left of the time that a request asks for: one interval, or one for each week. */
export function timesWanted(ctx: EstateContext, request: Interval & WeeklyColumns): Interval[] {
  const weekly = fromWeeklyColumns(request);
  return (weekly ? expandWeekly(weekly, request, ctx.estate.zone) : [request])
    .filter(({ to }) => to > ctx.now)
    .map((interval) => fromNow(ctx, interval));
}
