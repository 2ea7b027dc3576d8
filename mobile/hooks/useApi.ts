import { type Endpoint, type Page, type Reply, type Sent } from '@estate/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { request } from '@/lib/api/http';
import { checkSoon, keyOf, queryClient, type Pages } from '@/lib/api/query-client';
import { randomId } from '@/lib/device/random-id';
import { haptics } from '@/lib/device/haptics';
import { withAgreement, type AgreementQuestion } from '@/lib/forms/agreement';
import { useSession } from '@/lib/stores/session.store';
import { showFailure } from '@/lib/utils/toast';

interface ReadOptions {
  enabled?: boolean;
  staleTime?: number;
  /** For what changes with the clock alone, which no event announces. */
  refetchInterval?: number;
  /** Shows the last answer while the next loads, as for a search that is being typed. */
  keepPrevious?: boolean;
  /** Not worth storing for offline use. */
  transient?: boolean;
}

const TRANSIENT_LIFETIME = 60_000;

function queryOptions({ keepPrevious, transient, ...rest }: ReadOptions): object {
  return {
    ...rest,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(transient && { meta: { transient }, gcTime: TRANSIENT_LIFETIME }),
  };
}

export type Resource<E extends Endpoint> = UseQueryResult<Reply<E>>;

export function resourceQuery<E extends Endpoint>(endpoint: E, input: Sent<E>): UseQueryOptions<Reply<E>> {
  return { queryKey: keyOf(endpoint, input), queryFn: ({ signal }) => request(endpoint, input, { signal }) };
}

/** `seed` gives a copy from a list, to show until the real one arrives. */
export function useResource<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  { seed, ...options }: ReadOptions & { seed?: () => Reply<E> | undefined } = {},
): Resource<E> {
  return useQuery<Reply<E>>({
    ...resourceQuery(endpoint, input),
    ...(seed && { initialData: seed, initialDataUpdatedAt: 0 }),
    ...queryOptions(options),
  });
}

export interface Paged<Item> {
  items: Item[];
  query: UseInfiniteQueryResult<Pages<Item>>;
}

type ItemOf<E extends Endpoint> = Reply<E> extends Page<infer Item> ? Item : never;

export function pagesQuery<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
): UseInfiniteQueryOptions<Page<ItemOf<E>>, Error, Pages<ItemOf<E>>, unknown[], string | undefined> {
  return {
    queryKey: keyOf(endpoint, input, 'pages'),
    queryFn: ({ pageParam, signal }) =>
      request(endpoint, { ...input, cursor: pageParam }, { signal }) as Promise<Page<ItemOf<E>>>,
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  };
}

export function usePages<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  options: ReadOptions = {},
): Paged<ItemOf<E>> {
  const read = { ...pagesQuery(endpoint, input), ...queryOptions(options) };
  // The hook would ask only after the render, which on a slow phone takes as long as the reply.
  if (options.enabled !== false && !queryClient.getQueryState(read.queryKey))
    void queryClient.prefetchInfiniteQuery(read);
  const query = useInfiniteQuery(read);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { items, query };
}

export interface Write<E extends Endpoint> {
  /** For a form, which shows the failure itself. */
  send(input: Sent<E>, options?: { signal?: AbortSignal }): Promise<Reply<E>>;
  /** For a button: shows a failure as a toast, and calls `then` on success. */
  run(input: Sent<E>, then?: (reply: Reply<E>) => void): Promise<void>;
  /** The same for an act with consequences, which asks first. */
  ask(question: AgreementQuestion, input: Sent<E>, then?: (reply: Reply<E>) => void): Promise<void>;
  pending: boolean;
}

interface WriteOptions<E extends Endpoint> {
  /** For showing the reply at once. All that the app holds is checked after every write anyway. */
  onDone?(reply: Reply<E>, input: Sent<E>): void;
}

const currentUserId = (): string | undefined => useSession.getState().session?.userId;

export function useWrite<E extends Endpoint>(endpoint: E, { onDone }: WriteOptions<E> = {}): Write<E> {
  // The same input keeps its client id until it succeeds, so a retry or a double tap creates nothing twice.
  const attempt = useRef<{ input: string; clientId: string }>(null);

  const { mutateAsync, isPending } = useMutation({
    mutationFn({ input, signal }: { input: Sent<E>; signal?: AbortSignal }) {
      if (endpoint.method !== 'POST') return request(endpoint, input, { signal });
      if (attempt.current?.input !== JSON.stringify(input))
        attempt.current = { input: JSON.stringify(input), clientId: randomId() };
      return request(endpoint, { clientId: attempt.current.clientId, ...input }, { signal });
    },
    onMutate: currentUserId,
    onSuccess(reply, { input }, writerId) {
      attempt.current = null;
      haptics.success();
      // A reply that comes after signing out must not reach the next person's cache.
      if (writerId === currentUserId()) onDone?.(reply, input);
    },
    // After a refusal too, since that often means that the screen was out of date.
    onSettled: () => checkSoon(),
  });

  const send: Write<E>['send'] = (input, { signal } = {}) => mutateAsync({ input, signal });
  return {
    send,
    run: (input, then) => send(input).then(then, showFailure),
    ask: (question, input, then) =>
      withAgreement(question, (agreement) => send({ ...input, agreement })).then(then, showFailure),
    pending: isPending,
  };
}
