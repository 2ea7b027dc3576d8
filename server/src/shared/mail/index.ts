import { notificationApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { eraseDeliveries, sweepDeliveries } from '../../platform/mail/deliveries';
import { approvalMail } from './approval-mail';
import { demoMailsPage } from './demo-page';
import { recordVisit } from './mail-state';
import { newsMails } from './news-mail';
import { unsubscribePages } from './unsubscribe';
import { queueWeeklyMails, weeklyMail } from './weekly-mail';

export const mail: Feature = {
  routes: [route(notificationApi.visit, recordVisit)],
  pages: [...unsubscribePages, demoMailsPage],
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
