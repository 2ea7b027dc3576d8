import { bookingApi, spaceApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { listSlots } from './availability';
import { cancelBooking, cancelComingBookings, createBooking } from './booking-changes';
import { listBookings } from './bookings';
import { cancelBookings, editSpace, removeSpace } from './space-changes';
import { createSpace, getSpace, listManagedSpaces, listSpaces } from './spaces';

export const reservations: Feature = {
  routes: [
    route(spaceApi.list, listSpaces),
    route(spaceApi.get, (ctx, { id }) => getSpace(ctx, id)),
    route(spaceApi.slots, listSlots),
    route(spaceApi.manage, listManagedSpaces),
    route(spaceApi.create, createSpace),
    route(spaceApi.edit, editSpace),
    route(spaceApi.cancelBookings, cancelBookings),
    route(spaceApi.remove, removeSpace),

    route(bookingApi.list, listBookings),
    route(bookingApi.create, createBooking),
    route(bookingApi.cancel, (ctx, { id }) => cancelBooking(ctx, id)),
  ],

  onDeparture: cancelComingBookings,
};
