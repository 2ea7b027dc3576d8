import { seedComments } from '../../../bench/seed/long-thread';

/** A post whose comments go straight into the tables, since thousands through the API would take too long. */
export async function longThread(server, writer, bodies, text = 'A thread', author = writer) {
  const { id } = await author.post('/posts', { text });
  return { id, commentIds: await seedComments(server.services.engine.db, id, writer.id, bodies) };
}

/** Gives a function that counts the transactions and queries of an act, and the rows and characters that they return or change. */
export function workMeter(server) {
  const { engine, jobs, outbox } = server.services;
  // Their polls would be counted as an act's.
  clearInterval(jobs.timer);
  outbox.stop();
  let work = { transactions: 0, queries: 0, rows: 0, characters: 0 };
  const meter = {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      work.queries++;
      work.rows += result.rows.length + Number(result.numAffectedRows ?? 0);
      work.characters += JSON.stringify(result.rows).length;
      return result;
    },
  };
  const { transaction } = engine;
  engine.db = engine.db.withPlugin(meter);
  engine.transaction = (write) => {
    work.transactions++;
    return transaction((tx) => write(tx.withPlugin(meter)));
  };
  return async (act) => {
    await server.settle();
    work = { transactions: 0, queries: 0, rows: 0, characters: 0 };
    const result = await act();
    await server.settle();
    return { ...work, result };
  };
}
