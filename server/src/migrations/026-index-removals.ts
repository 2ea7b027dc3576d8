import { PostgresAdapter } from 'kysely';
import { runStatements } from '../platform/database/migrate';
import type { Db } from '../platform/database/tables';

// FTS5 keeps a removed word until its segments are merged. A row in index_removals asks for that merge, and
// the first row is for the words that were removed until now. A new comment only adds to the end of the words.
// With usermerge at 2, a merge of two segments goes on until it is done.
const noteRemoval = 'insert into index_removals (number) values (null);';
const sqliteRemovals = `
create table index_removals (number integer primary key);
${noteRemoval}
insert into index_words (index_words, rank) values ('usermerge', 2);
create trigger removal_by_change after update on "postWords"
  when instr(new.words || ' ', old.words || ' ') <> 1 begin ${noteRemoval} end;
create trigger removal_by_deletion after delete on "postWords" begin ${noteRemoval} end;
`;

export async function indexRemovals(tx: Db): Promise<void> {
  if (!(tx.getExecutor().adapter instanceof PostgresAdapter)) await runStatements(tx, sqliteRemovals);
}
