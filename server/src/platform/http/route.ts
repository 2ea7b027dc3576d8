import { id, type Access, type Endpoint, type RateName, type Received, type Reply } from '@estate/contract';
import { authorise } from '../access/sessions';
import { newContext, type Context, type MemberContext, type UserContext } from '../context';
import { Refusal, validate } from '../errors';
import type { CallerLines } from './caller-lines';
import { networkOf } from './client-address';

interface ContextFor extends Record<Access, Context> {
  public: Context;
  user: UserContext;
  member: MemberContext;
  admin: MemberContext;
}

/** One call of a route, however it arrived. */
export interface Call {
  token: string | undefined;
  address: string;
  params: Record<string, string>;
  input: unknown;
  readPhoto(): Promise<Buffer>;
}

export interface Route<E extends Endpoint = Endpoint> {
  endpoint: E;
  handle(ctx: ContextFor[E['access']], input: Received<E>, call: Call): Promise<Reply<E>>;
}

/** The endpoint's scope decides which context the handler gets, so none can skip its check. */
export function route<E extends Endpoint>(endpoint: E, handle: Route<E>['handle']): Route {
  return { endpoint, handle } as Route;
}

/** Other parameters, such as a join code, are taken as typed. PostgreSQL refuses NUL even in a search. */
function couldExist([name, value]: [string, string]): boolean {
  return /^id$|Id$/.test(name) ? id.safeParse(value).success : !value.includes('\0');
}

export function isSearch({ searchesBy }: Endpoint, input: unknown): boolean {
  return searchesBy !== undefined && Boolean((input as Record<string, unknown> | undefined)?.[searchesBy]);
}

function rateOf(endpoint: Endpoint, input: unknown): RateName | undefined {
  if (endpoint.method !== 'GET') return endpoint.rate ?? 'write';
  return isSearch(endpoint, input) ? 'search' : undefined;
}

async function callerOf(base: Context, { access }: Endpoint, call: Call): Promise<UserContext | undefined> {
  return access === 'public' ? undefined : authorise(base, access, call.token);
}

/** Access, then rate, then the caller's turn in `lines`, then validation, then the handler. */
export async function runRoute(
  base: Context,
  { endpoint, handle }: Route,
  call: Call,
  lines?: CallerLines,
): Promise<unknown> {
  const caller = await callerOf(base, endpoint, call);
  const rate = rateOf(endpoint, call.input);
  const who = caller?.userId ?? networkOf(call.address);
  if (rate) await base.services.limiter.spend(rate, who);

  function answer(ctx: Context): Promise<unknown> {
    if (!Object.entries(call.params).every(couldExist)) throw new Refusal('not_found');
    const input = validate(endpoint.input, call.input ?? {}) as object;
    return handle(ctx, { ...input, ...call.params }, call);
  }

  // A sign-in may wait long for a provider, and must not hold up the others in its building.
  if (!lines || (!caller && endpoint.method !== 'GET')) return answer(caller ?? base);
  return lines.run(who, async (hasWaited) => {
    if (!hasWaited) return answer(caller ?? base);
    // A flood of writes must not make events faster than they can be sent.
    if (endpoint.method !== 'GET') await base.services.realtime.sendQueue.caughtUp();
    // The time, the session and the membership may all have changed during a wait.
    const fresh = newContext(base.services);
    return answer((await callerOf(fresh, endpoint, call)) ?? fresh);
  });
}
