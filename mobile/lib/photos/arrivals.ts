let arriving: Promise<unknown> = Promise.resolve();

/** Picking, fetching and shrinking photos can take seconds, during which they are not yet in their form. */
export function expectPhotos<Result>(arrival: Promise<Result>): Promise<Result> {
  arriving = Promise.allSettled([arriving, arrival]);
  return arrival;
}

export const photosHaveArrived = (): Promise<unknown> => arriving;
