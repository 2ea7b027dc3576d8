import type { Member, NameEntry } from '@estate/contract';

/** People in the thread first, then those of one's own building, then the rest. Each group stays in name order. */
export function rankMembers(
  index: NameEntry<Member>[],
  me: { id: string; buildingId: string | null },
  threadIds: readonly string[],
): NameEntry<Member>[] {
  const inThread = new Set(threadIds);
  const groups: [NameEntry<Member>[], NameEntry<Member>[], NameEntry<Member>[]] = [[], [], []];
  for (const entry of index) {
    const { id, buildingId } = entry.item;
    if (id !== me.id) groups[inThread.has(id) ? 0 : buildingId === me.buildingId ? 1 : 2].push(entry);
  }
  return groups.flat();
}
