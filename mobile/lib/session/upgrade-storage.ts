// Earlier versions stored all drafts, all unsent messages and all replies as one value each.
import type { DehydratedState } from '@tanstack/react-query';
import { personalShelf, personalStorage, type ShelfName } from './personal-storage';
import { upgradeDrafts } from './upgrade-drafts';

type Entries = [name: string, item: object][];

/** The old value goes last, so that a start which is cut short loses nothing. */
async function split<Whole>(
  oldName: string,
  kind: ShelfName,
  entriesOf: (whole: Whole) => Entries | Promise<Entries>,
): Promise<void> {
  const json = await personalStorage.getItem(oldName);
  if (json === null) return;
  const shelf = personalShelf(kind);
  // A tab that still runs the old version may write its value again, and that must not undo newer typing.
  const known = new Map(await shelf.readAll());
  for (const [name, item] of await entriesOf(JSON.parse(json) as Whole))
    if (!known.has(name)) await shelf.write(name, JSON.stringify(item));
  await personalStorage.removeItem(oldName);
}

export async function upgradeStorage(): Promise<void> {
  // The replies go first, since they are large and can be fetched again.
  await split<{ clientState: DehydratedState }>('cache', 'reply', ({ clientState }) =>
    clientState.queries.map(({ queryHash, queryKey, state }) => [
      queryHash,
      { queryKey, data: state.data, updatedAt: state.dataUpdatedAt, contract: 'earlier' },
    ]),
  ).catch(() => personalStorage.removeItem('cache'));
  await split<{ state: Record<string, object>; version: number }>(
    'drafts',
    'draft',
    async ({ state, version }) => Object.entries(version === 0 ? await upgradeDrafts(state) : state),
  );
  await split<{ state: { unsent: { clientId: string }[] } }>('outbox', 'unsent', ({ state }) =>
    state.unsent.map((message, place) => [message.clientId, { ...message, place }]),
  );
}
