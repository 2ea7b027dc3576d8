import { id, type Access, type Endpoint, type Received, type Reply } from '@estate/contract';
import { authorise } from '../access/sessions';
import type { Context, MemberContext, UserContext } from '../context';
import { Refusal, validate } from '../errors';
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

/** Access, then rate, then validation, then the handler. */
export async function runRoute(base: Context, { endpoint, handle }: Route, call: Call): Promise<unknown> {
  const caller =
    endpoint.access === 'public' ? undefined : await authorise(base, endpoint.access, call.token);
  if (endpoint.method !== 'GET')
    await base.services.limiter.spend(endpoint.rate ?? 'write', caller?.userId ?? networkOf(call.address));
  if (!Object.entries(call.params).every(couldExist)) throw new Refusal('not_found');
  const input = validate(endpoint.input, call.input ?? {}) as object;
  return handle(caller ?? base, { ...input, ...call.params }, call);
}
