import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Server } from 'socket.io';

// NOTIFY takes fewer than 8,000 bytes. Larger events go through a table.
const LARGEST_NOTIFICATION = 7999;

/** Passes socket events between processes. The function returned stops listening. */
export function shareEventsThrough(
  pool: pg.Pool,
  io: Server,
  onFault: (error: Error) => void,
): () => Promise<void> {
  let listener: pg.Client | undefined;

  // The adapter never gives back a listening connection that drops or is still opening, so it gets its own.
  async function connect(): Promise<pg.Client> {
    if (pool.ending) return new Promise(() => {});
    const previous = listener;
    const client = (listener = new pg.Client(pool.options).on('error', onFault));
    await client.connect();
    // A removal or a sign-out may have gone unheard meanwhile. Clients reconnect, are checked, and refetch.
    if (previous) for (const socket of io.sockets.sockets.values()) socket.conn.close();
    return Object.assign(client, { release: () => {} });
  }

  const adapterPool = { query: pool.query.bind(pool), connect } as unknown as pg.Pool;
  io.adapter(createAdapter(adapterPool, { errorHandler: onFault, payloadThreshold: LARGEST_NOTIFICATION }));
  return async () => listener?.end();
}
