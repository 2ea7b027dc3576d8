import { notificationApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { eraseDeliveries, sweepDeliveries } from '../../platform/mail/deliveries';
import { approvalMail } from './approval-mail';
import { recordVisit } from './mail-state';
import { newsMails } from './news-mail';
import { queueWeeklyMails, weeklyMail } from './weekly-mail';

export const mail: Feature = {
  routes: [route(notificationApi.visit, recordVisit)],
  mails: [...Object.values(newsMails), approvalMail, weeklyMail],

  async onErasure(tx, userId) {
    await eraseDeliveries(tx, userId);
    await tx.db.deleteFrom('mailStates').where('userId', '=', userId).execute();
  },

  async sweep(ctx) {
    await sweepDeliveries(ctx);
    await queueWeeklyMails(ctx);
  },
};
