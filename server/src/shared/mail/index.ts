import { notificationApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { eraseCharges, sweepSpentMails } from '../../platform/mail/allowance';
import { eraseDeliveries, sweepDeliveries } from '../../platform/mail/deliveries';
import { reviewHeldMail } from '../../platform/mail/sending';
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
    await eraseCharges(tx, userId);
    await tx.db.deleteFrom('mailStates').where('userId', '=', userId).execute();
  },

  async sweep(ctx) {
    await sweepDeliveries(ctx);
    await sweepSpentMails(ctx);
    await queueWeeklyMails(ctx);
    await reviewHeldMail(ctx);
  },
};
