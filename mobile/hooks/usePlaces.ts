import { metresBetween, placeApi, type Place, type Position } from '@estate/contract';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { editCached, findListed, keyOf } from '@/lib/api/query-client';
import { currentPosition } from '@/lib/device/location';
import { useTranslation } from '@/lib/i18n';
import { showProblem } from '@/lib/utils/toast';
import { usePages, useResource, useWrite, type Paged, type Resource, type Write } from './useApi';
import { useResident } from './useMe';

export function usePlaces(): Paged<Place> {
  return usePages(placeApi.list, {});
}

export function usePlace(id: string): Resource<typeof placeApi.get> {
  return useResource(placeApi.get, { id }, { seed: () => findListed(placeApi.list, id) });
}

export function useRating(): Write<typeof placeApi.rate> {
  return useWrite(placeApi.rate, {
    onDone: (place) => editCached(keyOf(placeApi.get, { id: place.id }), () => place),
  });
}

/** From further away, a map centred on the phone would show none of the estate's places. */
const NEIGHBOURHOOD_METRES = 5000;
/** A map that has moved less than this has only settled, and has not been dragged. */
const UNMOVED_METRES = 10;

export interface MapCentre {
  centre: Position;
  move: Dispatch<SetStateAction<Position>>;
  /** Where the phone is, once it has said. */
  here: Position | null;
  showEstate(): void;
  showMe(): Promise<void>;
}

/** Given no `start`, it starts on the estate, and moves to the phone if that may be located and is nearby. */
export function useMapCentre(start: Position | null): MapCentre {
  const { t } = useTranslation();
  const { lat, lng } = useResident().estate;
  const [centre, move] = useState<Position>(start ?? { lat, lng });
  const followsPhone = start === null;
  const [here, setHere] = useState<Position | null>(null);

  useEffect(() => {
    const fromEstate = (position: Position): number => metresBetween({ lat, lng }, position);
    void currentPosition().then((fix) => {
      setHere(fix);
      if (followsPhone && fix && fromEstate(fix) <= NEIGHBOURHOOD_METRES)
        move((shown) => (fromEstate(shown) < UNMOVED_METRES ? fix : shown));
    });
  }, [lat, lng, followsPhone]);

  async function showMe(): Promise<void> {
    const fix = await currentPosition();
    setHere(fix);
    move(fix ?? { lat, lng });
    if (!fix) showProblem(t('places.noPosition'));
  }

  return { centre, move, here, showEstate: () => move({ lat, lng }), showMe };
}
