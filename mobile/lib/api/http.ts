import {
  API_ROOT,
  fillPath,
  hasBody,
  refusals,
  type Endpoint,
  type ErrorBody,
  type RefusalCode,
  type RefusalDetails,
  type Reply,
  type Sent,
} from '@estate/contract';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { firstReplies } from '@/lib/device/first-replies';
import { noteServerAnswer, useConnection } from '@/lib/stores/connection.store';
import { useSession } from '@/lib/stores/session.store';
import { serverUrl } from './server-address';

export class ApiFailure extends Error {
  constructor(
    readonly code: RefusalCode | 'offline',
    message: string = code,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }

  /** Whether the very same request could succeed later. */
  get isPassing(): boolean {
    return this.code === 'offline' || (refusals[this.code]?.[0] ?? 0) >= 500;
  }
}

/** A write that got no answer on a device with a network. The server may have carried it out. */
export class UnansweredWrite extends ApiFailure {
  constructor() {
    super('offline');
  }
}

export function hasCode(error: unknown, code: ApiFailure['code']): boolean {
  return error instanceof ApiFailure && error.code === code;
}

// The app has no cookies, and looking for one would hold each request back until the page is idle.
const http = create({ timeout: 15_000, withXSRFToken: false });

const expiryHandlers = new Set<() => void>();

/** Returns the function that stops listening. */
export function onSessionExpired(handler: () => void): () => void {
  expiryHandlers.add(handler);
  return () => void expiryHandlers.delete(handler);
}

/** Turns a refusal, over HTTP or the socket, into an error. An expired token ends its session. */
export function failureOf({ code, message, ...details }: ErrorBody, token: string | undefined): ApiFailure {
  if (code === 'unauthorized' && token && token === useSession.getState().session?.token)
    expiryHandlers.forEach((handler) => handler());
  return new ApiFailure(code, message, details);
}

interface Extras extends Pick<
  AxiosRequestConfig,
  'signal' | 'data' | 'headers' | 'timeout' | 'onUploadProgress'
> {
  token?: string;
}

export async function request<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  extras: Extras = {},
): Promise<Reply<E>> {
  if (!useConnection.getState().hasNetwork) throw new ApiFailure('offline');
  const { token = useSession.getState().session?.token, headers, ...config } = extras;
  const { path, rest } = fillPath(endpoint, input);
  const isPlainRead = endpoint.method === 'GET' && Object.values(rest).every((value) => value === undefined);
  const askedEarly = isPlainRead && firstReplies.take(path, token);
  const earlyReply = askedEarly && (await askedEarly);
  if (earlyReply) return earlyReply as Reply<E>;
  try {
    const { data } = await http.request<Reply<E>>({
      method: endpoint.method,
      url: serverUrl() + API_ROOT + path,
      [hasBody(endpoint) ? 'data' : 'params']: rest,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      ...config,
    });
    noteServerAnswer(true);
    return data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError<ErrorBody | undefined>(error)) throw error;
    // An answer with no code is a proxy's, speaking for a server that is down.
    const body = error.response?.data;
    noteServerAnswer(Boolean(body?.code));
    if (body?.code) throw failureOf(body, token);
    const isInDoubt = endpoint.method !== 'GET' && useConnection.getState().hasNetwork;
    throw isInDoubt ? new UnansweredWrite() : new ApiFailure('offline');
  }
}
