// What "Keep my changes" gives. A field that only one side changed keeps that change. Where both changed it the
// person's own value wins, except that photos are merged one by one.
import { urlOf } from '@/lib/photos/draft-photos';
import type { DraftPhoto } from '@/lib/photos/form-photos';
import { changedFields, type Versions } from './form-state';

/** A photo that went with a send whose reply was lost is stored under its address, and no longer its key. */
const identityOf = (photo: DraftPhoto): string => urlOf(photo) || photo.key;

const isAmong = (photos: DraftPhoto[], photo: DraftPhoto): boolean =>
  photos.map(identityOf).includes(identityOf(photo));

/** Either side's additions and removals hold. If too many remain, the form asks its owner to choose. */
function mergePhotos({ base, mine, theirs }: Versions<DraftPhoto[]>): DraftPhoto[] {
  return [
    ...theirs.filter((photo) => isAmong(mine, photo) || !isAmong(base, photo)),
    ...mine.filter((photo) => !isAmong(base, photo) && !isAmong(theirs, photo)),
  ];
}

const isFieldGroup = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export function mergeEdits<Values extends object>(
  { base, mine, theirs }: Versions<Values>,
  together: (keyof Values)[] = [],
): Values {
  function mergeField(name: keyof Values): unknown {
    const field = { base: base[name], mine: mine[name], theirs: theirs[name] };
    if (together.includes(name)) return field.mine;
    if (name === 'photos') return mergePhotos(field as Versions<DraftPhoto[]>);
    return Object.values(field).every(isFieldGroup) ? mergeEdits(field as Versions<object>) : field.mine;
  }
  const changed = Object.keys(changedFields(base, mine, together)) as (keyof Values)[];
  return { ...theirs, ...Object.fromEntries(changed.map((name) => [name, mergeField(name)])) };
}
