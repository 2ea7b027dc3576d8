import { DAY, limits, notificationApi } from '@estate/contract';
import { deleteOlderThan } from '../../platform/database/ageing';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { putDevice } from './devices';
import { countUnread, listInbox, markAllRead, markRead } from './inbox';
import { readSwitches, setPreferences } from './preferences';

export const notifications: Feature = {
  routes: [
    route(notificationApi.list, listInbox),
    route(notificationApi.unread, countUnread),
    route(notificationApi.markRead, (ctx, { id }) => markRead(ctx, id)),
    route(notificationApi.markAllRead, markAllRead),
    route(notificationApi.putDevice, putDevice),
    route(notificationApi.preferences, (ctx) => readSwitches(ctx, ctx.userId)),
    route(notificationApi.setPreferences, setPreferences),
  ],

  async onErasure({ db }, userId) {
    await db.deleteFrom('mutes').where('userId', '=', userId).execute();
  },

  async onDeparture({ db, estate }, userId) {
    await db.deleteFrom('notifications').where('userId', '=', userId).execute();
    await db.deleteFrom('devices').where('estateId', '=', estate.id).where('userId', '=', userId).execute();
  },

  sweep: (ctx) => deleteOlderThan(ctx, 'notifications', 'id', ctx.now - limits.inboxDays * DAY),
};
