import { accountApi, emailApi } from '@estate/contract';
import { readMeta } from '../../platform/database/migrate';
import { Refusal } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { openApiDocument } from '../../platform/http/openapi';
import { route } from '../../platform/http/route';
import { codeMail, newcomerCodeMail } from './code-mail';
import { disconnectSessions, endSession, listSessions } from './devices';
import {
  addressChangedMail,
  confirmEmail,
  describeEmail,
  eraseMailedCodes,
  mailConfirmationCode,
  removeEmail,
} from './email-address';
import { mailSignInCode, signInByCode } from './email-sign-in';
import { listFirstSteps } from './first-steps';
import { describeInvitation } from './invitations';
import { sweepMailedCodes } from './mailed-codes';
import { deleteAccount, describeMe, editMe } from './profile';
import { signIn, signInOptions } from './sign-in';
import { eraseSpareAccount } from './spare-accounts';

let document: ReturnType<typeof openApiDocument> | undefined;

export const accounts: Feature = {
  routes: [
    route(accountApi.health, async ({ db }) => {
      await readMeta(db, 'version');
      return { status: 'ok' as const };
    }),
    route(accountApi.openApi, async ({ services }) => {
      return (document ??= openApiDocument(
        services.features.flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint)),
      ));
    }),
    route(accountApi.signInOptions, signInOptions),
    route(accountApi.exchangeCode, async ({ services }, grant) => ({
      idToken: await services.identity.exchange(grant),
    })),
    route(accountApi.signIn, signIn),
    route(accountApi.signOut, async (ctx) => void (await endSession(ctx, ctx.sessionId))),
    route(accountApi.sessions, listSessions),
    route(accountApi.endSession, async (ctx, { id }) => {
      if (!(await endSession(ctx, id))) throw new Refusal('not_found');
    }),
    route(accountApi.invitation, describeInvitation),
    route(accountApi.firstSteps, listFirstSteps),
    route(emailApi.mailSignInCode, mailSignInCode),
    route(emailApi.signIn, signInByCode),
    route(emailApi.own, describeEmail),
    route(emailApi.mailConfirmationCode, mailConfirmationCode),
    route(emailApi.confirm, confirmEmail),
    route(emailApi.remove, removeEmail),
    route(accountApi.me, describeMe),
    route(accountApi.editMe, editMe),
    route(accountApi.deleteMe, deleteAccount),
  ],

  jobs: [disconnectSessions, eraseSpareAccount],
  mails: [codeMail, newcomerCodeMail, addressChangedMail],
  onErasure: eraseMailedCodes,

  async sweep(ctx) {
    const { db, now } = ctx;
    await sweepMailedCodes(ctx);
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('spentIdTokens').where('expiresAt', '<=', now).execute();
  },
};
