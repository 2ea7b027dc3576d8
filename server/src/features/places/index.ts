import { placeApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { createPlace, editPlace, getPlace, listPlaces, removePlace } from './places';
import { ratePlace, withdrawRatings } from './ratings';

export const places: Feature = {
  routes: [
    route(placeApi.list, listPlaces),
    route(placeApi.create, createPlace),
    route(placeApi.get, (ctx, { id }) => getPlace(ctx, id)),
    route(placeApi.edit, editPlace),
    route(placeApi.remove, (ctx, { id }) => removePlace(ctx, id)),
    route(placeApi.rate, ratePlace),
  ],

  // Their places stay, since the shop is still there.
  onDeparture: withdrawRatings,
};
